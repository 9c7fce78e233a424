import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../ports/stores';

export const keyValueStore: KeyValueStore = AsyncStorage;
