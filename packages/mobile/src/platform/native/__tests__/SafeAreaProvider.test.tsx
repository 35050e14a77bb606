import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from '../SafeAreaProvider';

describe('SafeAreaProvider', () => {
  it('renders its children without a window', () => {
    render(
      <SafeAreaProvider>
        <View testID="child" />
      </SafeAreaProvider>
    );

    expect(screen.getByTestId('child')).toBeOnTheScreen();
  });
});
