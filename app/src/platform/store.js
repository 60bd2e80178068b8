import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The named store: the default one is capped on phones, and loses writes in a browser that is killed. */
export const store = createAsyncStorage('multi-store-pos');
