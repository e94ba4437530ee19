import { configure } from '@testing-library/react-native';

// The first render of a screen also compiles its modules, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });
