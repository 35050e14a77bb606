import { useId } from 'react';
import type { ReactElement } from 'react';
import { Stop } from 'react-native-svg';

type GradientStop = [offset: number, color: string, opacity?: number];

export function renderStops(...stops: GradientStop[]): ReactElement[] {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop
      key={offset}
      offset={offset}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));
}

/** Returns a unique id for a gradient, and the `fill` that refers to it. */
export function useGradient(): { id: string; fill: string } {
  const id = useId();
  return { id, fill: `url(#${id})` };
}
