// Each package's root module imports all of its weights, so only these subpaths are imported.
import { Roboto_300Light } from '@expo-google-fonts/roboto/300Light';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';

/** Returns true once the font assets have loaded or failed; text then uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Roboto_300Light,
    Roboto_400Regular,
    Roboto_500Medium,
    Ionicons,
  });
  return isLoaded || error !== null;
}
