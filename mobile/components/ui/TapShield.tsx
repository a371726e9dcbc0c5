import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
/** How far a thumb strays between the two halves of a double tap. */
const REACH = 32;

const useShield = create<{ place: { left: number; top: number } | null }>(() => ({ place: null }));

/** A press by a keyboard or a screen reader has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useShield.setState({ place: { left: pageX - REACH, top: pageY - REACH } });
}

/**
 * Covers the place of the last tap for a moment, so that a double tap is one step, whatever the
 * first half has put there. The rest of the screen stays live. It goes last in each window.
 */
export function TapShield(): ReactElement | null {
  const { place } = useShield();
  useEffect(() => {
    if (!place) return;
    const timer = setTimeout(() => useShield.setState({ place: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return place && <View aria-hidden collapsable={false} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
