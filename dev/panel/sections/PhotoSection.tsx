import { Section } from '@/components/ui/Section';

import { ActionControls, type SectionProps } from '../PanelControls';

/** On a phone the development entry point uses the real camera, picker and files instead. */
export function PhotoSection({ fakes: { camera, photoLibrary, photoFiles } }: SectionProps) {
  return (
    <Section title="Photos" footnote="These controls apply to the browser preview only.">
      <ActionControls
        actions={{
          'Reset camera access': () => camera.setPermission('undetermined'),
          'Deny camera': () => camera.setPermission('denied'),
          'Allow camera': () => camera.setPermission('granted'),
          'Camera fails to start': () => camera.setUnavailable(true),
          'Camera starts': () => camera.setUnavailable(false),
          'Deny library': () => photoLibrary.setAccessDenied(true),
          'Allow library': () => photoLibrary.setAccessDenied(false),
          'Fill storage': () => photoFiles.setStorageFull(true),
          'Free storage': () => photoFiles.setStorageFull(false),
          'Delete photo files': async () =>
            Promise.all((await photoFiles.listFileNames()).map(photoFiles.deletePhoto)),
        }}
      />
    </Section>
  );
}
