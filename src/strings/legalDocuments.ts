import { OFFLINE_TRUST_DAYS } from '@/domain/entitlement';

export type LegalDocumentName = 'notice' | 'privacy' | 'terms';

interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  notice: {
    title: 'Not medical advice',
    summary: 'Stipple is for recordkeeping only. It is not medical advice, diagnosis or treatment.',
    sections: [
      {
        heading: 'It never recommends',
        text: 'Stipple suggests no dose, product or site. Ask a qualified clinician before you start or change a treatment.',
      },
      {
        heading: 'Check every number',
        text: 'Draw volumes come from what you type. Check each one against the label, your prescription and your syringe.',
      },
      {
        heading: 'If you feel unwell',
        text: 'Contact a clinician or your local emergency number straight away.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'Your records and photos stay on this phone. Stipple has no account, no analytics and no advertising, and its developer collects no data.',
    sections: [
      {
        heading: 'What is stored',
        text: 'Sessions, site points, photos, vials, products, routines, measurements and settings are kept in the app’s private storage. Photos stay out of your gallery and lose their location data. None of this goes into your phone’s cloud backup, so make a backup in Settings before you change phones.',
      },
      {
        heading: 'Health app',
        text: 'If you turn on health sync, Stipple reads your weight to chart it, and writes the weights, supplement nutrients and mindful minutes that you log. What it reads stays on this phone and is never sold, used for advertising or shared, except in a file that you export. The health app may sync to your own cloud account.',
      },
      {
        heading: 'Reminders and calendar',
        text: 'Reminders are scheduled on this phone. If you turn on calendar sync, Stipple reads the calendar you choose to keep its own events up to date, and that calendar may sync to your cloud account. Neither names a treatment or dose unless you allow it in Settings.',
      },
      {
        heading: 'Substance lookup',
        text: 'When you tap the lookup button, the substance name is sent to PubChem, a public database of the US National Institutes of Health. As with any web request, PubChem also sees your IP address. Nothing else is sent.',
      },
      {
        heading: 'Subscription',
        text: 'Your phone’s app store handles payment. Stipple learns whether you have a subscription, and never sees your name or payment details.',
      },
      {
        heading: 'Backups and exports',
        text: 'A backup is encrypted with your recovery code. CSV and PDF exports are not encrypted. These files go only where you send them.',
      },
      {
        heading: 'Deleting your data',
        text: 'Records are kept until you delete them. Delete all data, in Settings, erases them from this phone, as does removing the app. Files that you exported stay where you saved them.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Stipple is a personal log for adults. By using it you agree to these terms and to those of the store you installed it from.',
    sections: [
      {
        heading: 'Recordkeeping only',
        text: 'Stipple records and converts what you enter. It is not medical advice, diagnosis or treatment. You are responsible for what you enter and for checking every result before you act on it. A phone can delay or silence a reminder, so do not rely on reminders alone.',
      },
      {
        heading: 'Subscription',
        text: 'The price and period are shown before you buy. Your store account is charged when you confirm, or when a free trial ends. The subscription renews automatically unless you cancel in your store account at least 24 hours before the trial or period ends. Removing the app does not cancel it. Refunds follow the store’s policy.',
      },
      {
        heading: 'Without a subscription',
        text: `You can still view, edit, export, back up and delete your records, but you cannot add sessions, vials or routines. The same applies when the store has been unreachable for more than ${OFFLINE_TRUST_DAYS} days.`,
      },
      {
        heading: 'Your records',
        text: 'Your records belong to you and exist only on your phone and in files that you make. Nobody can recover them for you after a lost phone or a lost recovery code.',
      },
      {
        heading: 'No warranty',
        text: 'As far as the law allows, Stipple is provided as it is, without warranty, and its developer is not liable for treatment decisions or lost records. Your rights as a consumer are not affected.',
      },
    ],
  },
};
