import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { Answers, Question } from '@/importExport/import/questions';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { describeQuestion } from './describeQuestion';
import { useStepBack } from './useStepBack';

interface QuestionsStepProps {
  questions: readonly Question[];
  answers: Answers;
  onChangeAnswers: (answers: Answers) => void;
  onContinue: () => unknown;
  onBack: () => void;
}

export function QuestionsStep(props: QuestionsStepProps) {
  const { questions, answers, onChangeAnswers, onContinue, onBack } = props;
  const formatter = useFormatter();
  const today = useToday();
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes.records);
  const [chosenName, setChosenName] = useState<Question>();
  const [isChoosing, setIsChoosing] = useState(false);
  useStepBack(onBack);

  const describe = (question: Question) =>
    describeQuestion(question, { formatter, today, treatmentTypes });
  const setAnswer = ({ id }: Question, answer: string) =>
    onChangeAnswers({ ...answers, [id]: answer });
  const nameQuestions = questions.filter(({ kind }) => kind === 'treatmentType');
  const formatQuestions = questions.filter(({ kind }) => kind !== 'treatmentType');
  const openNames = nameQuestions.filter(({ id }) => !answers[id]);
  const openCount = questions.filter(({ id }) => !answers[id]).length;

  function setOpenNamesToOther(): void {
    const entries = openNames.map(({ id }) => [id, BUILTIN_TYPES.other.id] as const);
    onChangeAnswers({ ...answers, ...Object.fromEntries(entries) });
  }

  function renderName(question: Question, index: number) {
    const { title, options } = describe(question);
    const answer = options.find(({ value }) => value === answers[question.id]);
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === nameQuestions.length - 1}>
        <ListRow
          aria-label={`${title}: ${answer?.label ?? 'Choose'}`}
          icon={answer?.icon ?? 'help-outline'}
          title={title}
          caption={answer?.label}
          trailing={!answer && <StatusChip label="Choose" tone="warning" />}
          chevron
          onPress={() => {
            setChosenName(question);
            setIsChoosing(true);
          }}
        />
      </RowGroupItem>
    );
  }

  const header = (
    <View style={styles.header}>
      {formatQuestions.length > 0 && (
        <Text color="secondaryText">
          These can be read more than one way, and Stipple won’t guess.
        </Text>
      )}
      {formatQuestions.map((question) => {
        const { title, caption, options } = describe(question);
        return (
          <Card key={question.id} role="radiogroup" aria-label={title}>
            <View>
              <Text variant="rowTitle">{title}</Text>
              {caption && <Text variant="caption">{caption}</Text>}
            </View>
            <ChipRow>
              {options.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  selected={value === answers[question.id]}
                  onPress={() => setAnswer(question, value)}
                />
              ))}
            </ChipRow>
          </Card>
        );
      })}
      {nameQuestions.length > 0 && (
        <Section
          title="New names"
          action={
            openNames.length > 1
              ? { label: 'Rest as Other', onPress: setOpenNamesToOther }
              : undefined
          }
        >
          <Text variant="caption">Check the treatment type of each.</Text>
        </Section>
      )}
    </View>
  );

  return (
    <Screen
      title="A few questions"
      onBack={onBack}
      scrollable={false}
      footer={
        <Button
          label={openCount > 0 ? `${formatter.formatNumber(openCount)} left to answer` : 'Continue'}
          disabled={openCount > 0}
          onPress={onContinue}
        />
      }
    >
      <FlashList
        data={nameQuestions}
        extraData={answers}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderName(item, index)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      {chosenName && (
        <OptionSheet
          visible={isChoosing}
          title={describe(chosenName).title}
          options={describe(chosenName).options}
          value={answers[chosenName.id]}
          onSelect={(answer) => setAnswer(chosenName, answer)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.lg,
  },
  list: { paddingBottom: SPACING.xxl },
});
