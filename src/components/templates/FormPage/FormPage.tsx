import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@components/atoms/Button';
import {RichText} from '@components/atoms/RichText';
import {PageTitle} from '@components/molecules/PageTitle';
import {LinkNotices} from '@components/organisms/LinkNotices';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScenarioInput} from '@domain/scenarioInput';
import {buildQuestion} from '@i18n/scenarioMessages';
import type {LinkNoticeState} from '@interfaces/forms';
import {PageFooter} from '../PageFooter';
import {PageFrame} from '../PageFrame';
import {PageScrollView} from '../PageScrollView';

interface FormPageProps {
  /** A verb, which also labels the submit button. */
  title: string;
  subtitle: string;
  linkNotice: LinkNoticeState | null;
  /** `null` until every field is valid. */
  input: ScenarioInput | null;
  onSubmit: () => void;
  children: ReactNode;
}

/** A tab with a scenario form, the form's values as a question, and a submit button. */
export function FormPage({
  title,
  subtitle,
  linkNotice,
  input,
  onSubmit,
  children,
}: FormPageProps): ReactElement {
  const localizer = useLocalizer();

  function handleSubmit(): void {
    linkNotice?.dismiss();
    onSubmit();
  }

  return (
    <PageFrame>
      <PageScrollView>
        <PageTitle title={title} subtitle={subtitle} />
        {linkNotice && <LinkNotices {...linkNotice} />}
        {children}
        {input && (
          <RichText
            variant="heading"
            color="textMuted"
            align="center"
            emphasis={{color: 'text'}}
            style={styles.question}>
            {buildQuestion(input, localizer)}
          </RichText>
        )}
      </PageScrollView>
      <PageFooter>
        <Button
          label={title}
          isDisabled={input === null}
          onPress={handleSubmit}
        />
      </PageFooter>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  question: {marginTop: spacing.sm, marginHorizontal: spacing.lg},
});
