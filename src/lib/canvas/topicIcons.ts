import Ionicons from '@expo/vector-icons/Ionicons';

export function isKnownIcon(name: string): name is keyof typeof Ionicons.glyphMap {
  return Object.hasOwn(Ionicons.glyphMap, name);
}
