import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {Typography, type TypographyProps} from '../Typography';

/** Text that a screen reader announces when it appears or changes. */
export function AlertText(
  props: TypographyProps & {children: string},
): ReactElement {
  const {children} = props;
  useEffect(() => {
    if (Platform.OS === 'ios') {
      // Without `queue`, VoiceOver interrupts the previous announcement.
      AccessibilityInfo.announceForAccessibilityWithOptions(children, {
        queue: true,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);
  return <Typography role="alert" {...props} />;
}
