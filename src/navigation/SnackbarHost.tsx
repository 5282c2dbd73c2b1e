import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Snackbar} from '@components/molecules/Snackbar';
import {useLocalizer} from '@context/LocalizerContext';
import {useRuntime} from '@context/RuntimeContext';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

/** Each screen of the root stack has one, since a native modal covers any view outside it. */
export function SnackbarHost(): ReactElement | null {
  const {t} = useLocalizer();
  const isFocused = useIsFocused();
  const {message, dismissMessage} = useStore(useRuntime().snackbarStore);

  useEffect(() => {
    if (!message || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      dismissMessage,
      message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, isFocused, dismissMessage]);

  if (!message || !isFocused) {
    return null;
  }
  const {textKey, isError, action} = message;

  function runAction(): void {
    dismissMessage();
    action?.onPress();
  }

  return (
    <Snackbar
      text={t(textKey)}
      isError={isError}
      action={action && {label: t(action.labelKey), onPress: runAction}}
    />
  );
}
