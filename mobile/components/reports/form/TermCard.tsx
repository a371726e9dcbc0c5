import { REFUSALS } from '@companion/core/reports/refusals';
import type { Assessment, ContractTerm } from '@companion/core/reports/terms';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { useLanguage } from '@/lib/stores/preferences';
import { TermFacts, TermHeading } from '../TermFacts';

interface TermCardProps {
  offer: Assessment & { term: ContractTerm };
  chosen: boolean;
  onChoose: () => void;
}

export function TermCard({ offer, chosen, onChoose }: TermCardProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const closed = !offer.eligible;
  const mark = chosen ? 'radio-button-checked' : 'radio-button-unchecked';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={closed}
      onPress={onChoose}
      style={[styles.card, chosen && styles.chosen, closed && styles.closed]}
    >
      <View style={styles.top}>
        <TermHeading contract={offer} muted={closed} />
        <Icon name={closed ? 'lock-outline' : mark} size={24} tone={closed ? 'muted' : 'primary'} />
      </View>
      {offer.reasons.map((reason) => (
        <Text key={reason} variant="label">
          {REFUSALS[reason][language]}
        </Text>
      ))}
      <TermFacts contract={offer} muted={closed} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    gap: space.sm,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { padding: space.card - 1, borderWidth: 2, borderColor: palette.primary },
  closed: { borderStyle: 'dashed', backgroundColor: palette.page },
  top: { flexDirection: 'row', gap: space.md },
}));
