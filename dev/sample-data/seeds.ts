import type { RecordLists } from '../../src/domain/records/dataset';
import { generateOrganization } from './generateOrganization';
import { buildOutlineRecords, type OrganizationOutline } from './outlineRecords';

const SAMPLE_OUTLINES: OrganizationOutline[] = [
  {
    name: 'Harbor & Finch',
    kind: 'standard',
    outline: `
Managing Director | Amara Okafor | Executive | Founder
  Head of Finance | Jonas Weber | Finance | Joined from the Hamburg office
    Payroll Specialist | Aiden Clarke | | Payroll and benefits
  Head of Product | Priya Nair | Product | Roadmap and research
    Engineering Manager | Mei Tanaka | | Mobile and data platform
      Mobile Engineer | Sam Reyes | | iOS and Android
      Data Engineer
    Design Lead | | Design
      Brand Designer | Chloe Park | | Brand design
      User Researcher | Bianca Rossi | | Research, first aider
  Head of Sales | Luis Ortega | Sales | Based in Madrid
    Account Manager | Ben Adler | | Key accounts, north
      Regional Coordinator | Carlos Lima | | Support`,
  },
  {
    name: 'Spring reorg',
    kind: 'draft',
    outline: `
Managing Director | Amara Okafor | Executive
  Head of Finance | Jonas Weber | Finance
    Payroll Specialist | Aiden Clarke
  Head of Product | Priya Nair | Product
    Engineering Manager | Mei Tanaka
      Mobile Engineer | Sam Reyes
      Data Engineer | Anaïs Moreau | | Starts in March
  Head of Sales | Luis Ortega | Sales
    Account Manager | Ben Adler
    Partner Manager
    Design Lead | | Design
      Brand Designer | Chloe Park
      User Researcher | Bianca Rossi`,
  },
  {
    name: 'Charity run crew',
    kind: 'temporary',
    outline: `
Race Director | Bianca Rossi
  Route Marshal | Mei Tanaka
  Volunteer Lead | Ben Adler
    Water Station | Sam Reyes`,
  },
];

/** The longest allowed values, markup characters and non-Latin scripts. */
const EDGE_CASE_OUTLINES: OrganizationOutline[] = [
  {
    name: 'The International Association for Research, Development & Cooperation <EU> Ltd.',
    kind: 'temporary',
    outline: `
Deputy Director General for International Research, Development and Cooperation | Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh | Office of the Deputy Director General for Global Cooperation | On secondment from the regional office until the end of the next financial year, and available on Mondays and Thursdays
  مدير الموارد البشرية | ليلى الحسن | الموارد البشرية
  연구개발 본부장 | 김민준 | 연구개발
    R&D <EU> | Cher
    Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft
  Launch crew 🚀 | 🙂 Zoë`,
  },
];

/** `seedName` is `sample`, `edge-cases`, or the position count of a generated organization. */
export function createSeedRecords(seedName: string): RecordLists {
  if (seedName === 'sample') return buildOutlineRecords(SAMPLE_OUTLINES, 1_000_001);
  if (seedName === 'edge-cases') return buildOutlineRecords(EDGE_CASE_OUTLINES, 1_000_002);
  if (/^\d+$/.test(seedName)) return generateOrganization(Number(seedName), Number(seedName));
  throw new Error(`Unknown seed "${seedName}"; expected sample, edge-cases or a position count`);
}
