import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Typography, type TypographyProps} from '../Typography';

/** Text that a screen reader announces when it appears or changes. */
export function AlertText(
  props: TypographyProps & {children: string},
): ReactElement {
  const {children} = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <Typography role="alert" {...props} />;
}
