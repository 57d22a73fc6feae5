import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Android draws edge to edge and no longer resizes for the keyboard, so both systems pad. */
export function KeyboardFrame({ style, children }) {
  // The offline banner pushes the screens down, which the keyboard's position knows nothing of.
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
