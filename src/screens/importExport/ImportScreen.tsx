import { DoneStep } from '@/components/tasks/DoneStep';
import { ProgressStep } from '@/components/tasks/ProgressStep';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routeParams';

import { ColumnsStep } from './ColumnsStep';
import { describeCounts } from './importMessages';
import { ImportPreviewStep } from './ImportPreviewStep';
import { NotesStep } from './NotesStep';
import { QuestionsStep } from './QuestionsStep';
import { SourceStep } from './SourceStep';
import { useImportFlow } from './useImportFlow';
import { useUndoImport } from './useUndoImport';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const formatter = useFormatter();
  const flow = useImportFlow();
  const undo = useUndoImport(flow.goBack);
  const { step, csvFile } = flow;

  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          problem={step.problem}
          hasUnsavedNotes={flow.notesText.trim() !== ''}
          onChooseFile={flow.chooseFile}
          onPasteNotes={flow.openNotes}
        />
      );
    case 'input':
      return csvFile ? (
        <ColumnsStep
          {...csvFile}
          problem={step.problem}
          onChangeMapping={flow.setMapping}
          onContinue={flow.submitInput}
          onBack={flow.goBack}
        />
      ) : (
        <NotesStep
          text={flow.notesText}
          problem={step.problem}
          onChangeText={flow.setNotesText}
          onContinue={flow.submitInput}
          onBack={flow.goBack}
        />
      );
    case 'reading':
      return (
        <ProgressStep
          screenTitle="Import"
          title="Reading"
          message="Nothing is added until you’ve seen the preview."
          percent={flow.task.percent}
          onCancel={flow.task.cancel}
        />
      );
    case 'questions':
      return (
        <QuestionsStep
          questions={step.questions}
          answers={flow.answers}
          onChangeAnswers={flow.setAnswers}
          onContinue={() => flow.submitAnswers(step.rows)}
          onBack={flow.goBack}
        />
      );
    case 'preview':
      return (
        <ImportPreviewStep
          preview={step.preview}
          rowNoun={csvFile ? 'Row' : 'Line'}
          importPercent={flow.task.percent}
          onImport={(rows) => flow.importRows(step.preview, rows)}
          onCancelImport={flow.task.cancel}
          onBack={flow.goBack}
        />
      );
    case 'done':
      return (
        <DoneStep
          screenTitle="Import"
          title="History imported"
          message={`Added ${describeCounts(step.counts, formatter)}. You can undo this later too, from Import in Settings.`}
          onClose={() => navigation.goBack()}
        >
          <Button
            label="Undo import"
            icon="arrow-undo-outline"
            variant="text"
            onPress={() => undo(step.importId, step.counts)}
          />
        </DoneStep>
      );
  }
}
