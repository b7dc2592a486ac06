import {Platform} from 'react-native';

export function deviceName(): string {
  if (Platform.OS === 'android') {
    const {Brand, Model, Release} = Platform.constants;
    return `${Brand} ${Model} · Android ${Release}`;
  }
  return `${Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'} · iOS ${Platform.Version}`;
}
