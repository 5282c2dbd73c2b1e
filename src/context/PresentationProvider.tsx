import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from '@constants/theme';
import type {Settings} from '@domain/settings';
import {createLocalizer} from '@i18n/localizer';
import type {Services} from '@interfaces/services';
import {GradientContext} from './GradientContext';
import {LocalizerContext} from './LocalizerContext';
import {ThemeContext} from './ThemeContext';

interface PresentationProviderProps extends Pick<
  Settings,
  'appearance' | 'language'
> {
  services: Services;
  children: ReactNode;
}

/** Provides all that a component may read: the theme, the localizer and the gradient view. */
export function PresentationProvider({
  services,
  appearance,
  language,
  children,
}: PresentationProviderProps): ReactElement {
  const deviceLocale = services.appInfo.locale;
  const systemAppearance = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const localizer = useMemo(
    () => createLocalizer(language, deviceLocale),
    [language, deviceLocale],
  );

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <LocalizerContext value={localizer}>
        <GradientContext value={services.GradientView}>
          {children}
        </GradientContext>
      </LocalizerContext>
    </ThemeContext>
  );
}
