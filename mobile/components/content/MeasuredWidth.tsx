import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface MeasuredWidthProps extends Omit<ViewProps, 'children'> {
  children: (width: number) => ReactNode;
}

/** For libraries that need their width as a number. */
export function MeasuredWidth({ children, ...props }: MeasuredWidthProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    // A screen that is covered by another measures 0; it keeps what it had.
    <View {...props} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && children(width)}
    </View>
  );
}
