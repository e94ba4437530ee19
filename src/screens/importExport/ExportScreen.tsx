import { useState } from 'react';

import { ProgressStep } from '@/components/tasks/ProgressStep';
import { playHaptic } from '@/components/ui/haptics';
import { waitForRender } from '@/components/ui/waitForRender';
import { addLocalDays } from '@/domain/localDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import { exportCsv } from '@/importExport/export/exportCsv';
import type { ExportFile } from '@/importExport/export/writeExportFile';
import { exportReport } from '@/importExport/report/exportReport';
import type { ReportOptions } from '@/importExport/report/reportContents';
import type { TaskOptions } from '@/importExport/TaskOptions';
import type { Problem } from '@/strings/Problem';

import { ExportChoiceStep } from './ExportChoiceStep';
import { ExportReadyStep } from './ExportReadyStep';
import { DEFAULT_REPORT_DAY_COUNT, ReportOptionsStep } from './ReportOptionsStep';

type FormStepName = 'choice' | 'reportOptions';
type Step =
  | { name: FormStepName; problem?: Problem }
  | { name: 'creating' }
  | { name: 'ready'; file: ExportFile; origin: FormStepName };

const EXPORT_PROBLEM: Problem = {
  title: 'Couldn’t create the file',
  message: 'Check that your phone has free space, then try again.',
};

export function ExportScreen() {
  const context = useAppContext();
  const today = useToday();
  const task = useTask();
  const holdFile = useTemporaryFile();
  const [step, setStep] = useState<Step>({ name: 'choice' });
  const [reportOptions, setReportOptions] = useState<ReportOptions>({
    startDate: addLocalDays(today, 1 - DEFAULT_REPORT_DAY_COUNT),
    endDate: today,
    excludedTypeIds: [],
    includesNotes: true,
    includesPhotos: false,
  });

  async function runExport(
    origin: FormStepName,
    createFile: (options: TaskOptions) => Promise<ExportFile>,
  ): Promise<void> {
    const options = task.start();
    holdFile(undefined);
    setStep({ name: 'creating' });
    await waitForRender();
    try {
      const file = await createFile(options);
      holdFile(file.uri);
      playHaptic('success');
      setStep({ name: 'ready', file, origin });
    } catch {
      setStep({ name: origin, problem: options.signal?.aborted ? undefined : EXPORT_PROBLEM });
    }
  }

  switch (step.name) {
    case 'choice':
      return (
        <ExportChoiceStep
          problem={step.problem}
          onChooseReport={() => setStep({ name: 'reportOptions' })}
          onChooseCsv={(subject) =>
            runExport('choice', (options) => exportCsv(context, subject, options))
          }
        />
      );
    case 'reportOptions':
      return (
        <ReportOptionsStep
          options={reportOptions}
          problem={step.problem}
          onChange={setReportOptions}
          onCreate={() =>
            runExport('reportOptions', (options) => exportReport(context, reportOptions, options))
          }
          onBack={() => setStep({ name: 'choice' })}
        />
      );
    case 'creating':
      return (
        <ProgressStep
          screenTitle="Export"
          title="Creating the file"
          message="It’s made on this phone, and goes nowhere until you share it."
          percent={task.percent}
          onCancel={task.cancel}
        />
      );
    case 'ready':
      return <ExportReadyStep file={step.file} onBack={() => setStep({ name: step.origin })} />;
  }
}
