import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup first waits for a macrotask, in which a pending timer of a sheet or the
// tab bar would update state outside `act`. Hooks run in order, so this file is set up before it.
afterEach(cleanupAsync);
