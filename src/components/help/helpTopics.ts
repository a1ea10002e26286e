import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../../config/limits';
import { formatNumber } from '../../utils/text';
import type { IconName } from '../common/Icon';

export interface HelpTopic {
  icon: IconName;
  title: string;
  paragraphs: readonly string[];
}

export const HELP_SECTIONS: readonly { heading: string; topics: readonly HelpTopic[] }[] = [
  {
    heading: 'Charts',
    topics: [
      {
        icon: 'gesture-tap-hold',
        title: 'Gestures',
        paragraphs: [
          'Tap a card to edit it. Tap the number under a card to hide or show its team.',
          'Touch and hold a card, then drag it onto its new manager. Its whole team moves with it. Hold it at an edge to scroll, or let go on empty space to cancel.',
          'Drag to move around and pinch to zoom. Undo takes back each change since you opened the chart.',
        ],
      },
      {
        icon: 'sitemap-outline',
        title: 'Large charts',
        paragraphs: [
          'Find jumps to a name, title or department. To see one team alone, tap its manager and choose Focus on this branch.',
          'Compact layout, under Format, stacks teams in columns so that more fits on the screen.',
          'Outline shows the same chart as a list, and works best with a screen reader. To move a position there, open it and change Reports to.',
        ],
      },
      {
        icon: 'pencil-ruler-outline',
        title: 'Drafts',
        paragraphs: [
          'Copy as draft makes a separate chart in which you can try a reorganization. The original stays as it is.',
          'Compare lists what changed and who is affected. Apply makes the original match the draft, and keeps the previous structure as a dated draft.',
          "People are shared between all charts, so a change to someone's name or email shows everywhere.",
        ],
      },
      {
        icon: 'calendar-clock-outline',
        title: 'Temporary teams',
        paragraphs: [
          'Create an organization of the kind Temporary, then choose a lead and the members. Everyone keeps their other positions.',
          'Email team writes to everyone in an organization or a branch.',
        ],
      },
    ],
  },
  {
    heading: 'Your data',
    topics: [
      {
        icon: 'file-table-outline',
        title: 'Importing a spreadsheet',
        paragraphs: [
          'Save the spreadsheet as "CSV UTF-8", with a row of column headings and one row for each position.',
          'Useful columns are Job Title, Name, Manager, Department and Email. The manager can be given by name, email or employee ID. Leave the name empty, or write Vacant, for an open position.',
          `You check the columns and the result before anything is saved. A file can have up to ${formatNumber(MAX_IMPORT_ROWS)} rows and ${MAX_IMPORT_MEGABYTES} MB.`,
        ],
      },
      {
        icon: 'cloud-sync-outline',
        title: 'Sync and backups',
        paragraphs: [
          'Everything works offline. With Dropbox connected, your changes sync a few seconds after you make them, or when you are back online.',
          'If two phones change the same position or person between syncs, the later change wins. The other phone keeps a snapshot of what it had.',
          'Restore from backup, in Settings, takes you back to a snapshot on this phone, an earlier version in Dropbox or a backup file.',
        ],
      },
      {
        icon: 'shield-lock-outline',
        title: 'What leaves your phone',
        paragraphs: [
          'Branchline has no account, server, advertising or analytics.',
          "If you connect Dropbox, your charts and people, with their notes and contact details, are stored in one file in your own Dropbox. Your phone's own backup may also include them.",
          'A PDF shows titles and names. A CSV file adds departments and emails, and a JSON file also adds phone numbers. Notes are shared only if you include them or export everything.',
          'From your contacts, Branchline keeps the name, first email and first phone number of those you choose. It never changes a contact.',
        ],
      },
    ],
  },
];
