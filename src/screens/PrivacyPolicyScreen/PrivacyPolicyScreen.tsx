import {Fragment, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {PageScrollView} from '@components/templates/PageScrollView';
import {StackPage} from '@components/templates/StackPage';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {RootScreenProps} from '@interfaces/routes';
// The server's /privacy page renders the same file.
import privacyPolicy from '../../../server/content/privacy-policy.json';

export function PrivacyPolicyScreen({
  navigation,
}: RootScreenProps<'PrivacyPolicy'>): ReactElement {
  const {t, language, formatDate} = useLocalizer();
  const {title, updatedOn, sections} = privacyPolicy[language];
  return (
    <StackPage title={title} dismissType="back" onDismiss={navigation.goBack}>
      <PageScrollView>
        <Typography variant="small" color="textMuted">
          {t('settings.policyUpdated', {date: formatDate(updatedOn)})}
        </Typography>
        {sections.map(({heading, paragraphs}) => (
          <Fragment key={heading}>
            <Typography role="heading" variant="heading" style={styles.heading}>
              {heading}
            </Typography>
            {paragraphs.map(paragraph => (
              <Typography key={paragraph}>{paragraph}</Typography>
            ))}
          </Fragment>
        ))}
      </PageScrollView>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.sm},
});
