import type { ReactElement } from 'react';
import { DocumentScreen } from '@/components/document/DocumentScreen';

export default function DefenderIdRoute(): ReactElement {
  return <DocumentScreen kind="defenderId" />;
}
