// The top view is a stack of layers on one canvas, so that each can be animated as a view.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

export const CANVAS_WIDTH = 370;
export const CANVAS_HEIGHT = 220;

export const ALERT_COLOR = '#FFB020';
export const CAVITY_COLOR = '#05070A';

export function CarTopLayer({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** Draws shapes of the car's left side, and their mirror image on the right. */
export function BothSides({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <G>{children}</G>
      <G transform={`matrix(1 0 0 -1 0 ${CANVAS_HEIGHT})`}>{children}</G>
    </>
  );
}
