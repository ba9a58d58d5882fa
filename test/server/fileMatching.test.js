import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSystemFile, matchFileNames } from '../../server/services/fileMatching.js';

const buildParticipant = ([externalId, fullName, email = null, status = 'confirmed']) => ({
  externalId,
  fullName,
  email,
  status,
});

const RUN_PARTICIPANTS = [
  ['P1', 'Ann Lee', 'ann@example.com'],
  ['P2', 'Mary Ann Lee', 'mary-ann@example.com'],
  ['P3', 'Joann Price', 'joann@example.com'],
  ['P4', 'Zoë Müller-Weiß'],
  ['P5', 'Seán O’Brien'],
  ['P6', 'Sam Hill', 'sam.hill@example.com'],
  ['P7', 'Sam Hill', 'sam@hill.example'],
  ['P8', 'Li Li'],
  ['P9', 'Tom Reed', 'tom@example.com', 'cancelled'],
  ['P10', 'Ida Berg', null, 'no_show'],
  ['P11', '???'],
  ['P12', 'Eva Roth', 'eva@example.com'],
  ['P13', 'May Ward'],
  ['P14', 'Ian McDonald', 'office@firm.example'],
  ['P15', 'Hana Novak'],
].map(buildParticipant);
RUN_PARTICIPANTS[0].otherIds = ['OLD-1'];
RUN_PARTICIPANTS.at(-1).sharedEmail = 'office@firm.example';

const OTHER_PARTICIPANTS = [
  { externalId: 'X1', fullName: 'Eva Maria Roth', email: 'maria_eva@example.com' },
  { externalId: 'X2', fullName: 'Joann Price', email: 'price@example.org' },
  { externalId: 'X3', fullName: 'Rob Ward' },
  { externalId: 'X4', fullName: 'LeeAnn Smith' },
];

const EXPECTED_RESULTS = {
  'P1.pdf': 'P1',
  'OLD-1.pdf': 'P1',
  'P12.pdf': 'P12',
  'Certificate P1.pdf': 'noMatch',
  'LEE, ann - First Aid 2031.PDF': 'P1',
  "Ann Lee's certificate.pdf": 'P1',
  'Mary Ann Lee.pdf': 'ambiguous',
  'Ann Lee and Joann Price.pdf': 'ambiguous',
  'Joann Lee.pdf': 'noMatch',
  'Ann Leeson.pdf': 'noMatch',
  'Lee.pdf': 'noMatch',
  'certificate_ANN@example.com_2031.pdf': 'P1',
  'joann@example.com.pdf': 'P3',
  'jo.ann@example.com.pdf': 'noMatch',
  'ann@example.com.au.pdf': 'noMatch',
  'ann@lee.example.pdf': 'noMatch',
  'mary-ann@example.com.pdf': 'P2',
  'ann@example.com Joann Price.pdf': 'ambiguous',
  'mary-ann@example.com Ann Lee.pdf': 'ambiguous',
  'X1.pdf': 'notEnrolled',
  'zoe_muller_weiss.pdf': 'P4',
  ['Zoë Müller-Weiß.pdf'.normalize('NFD')]: 'P4',
  'Sean OBrien.pdf': 'P5',
  'O_Brien_Sean.pdf': 'P5',
  'Sam Hill.pdf': 'ambiguous',
  'sam.hill@example.com.pdf': 'P6',
  'Sam Hill sam@hill.example.pdf': 'P7',
  'Wei Li.pdf': 'noMatch',
  'Li Li.pdf': 'P8',
  'Tom Reed.pdf': 'cancelled',
  'Ida Berg.pdf': 'noShow',
  'Eva Roth.pdf': 'P12',
  'Eva Maria Roth.pdf': 'ambiguous',
  'maria_eva@example.com.pdf': 'notEnrolled',
  'Joann Price.pdf': 'P3',
  'Joann Price price@example.org.pdf': 'notEnrolled',
  'Mueller-Weiss_Zoe.pdf': 'P4',
  'Certificate_AnnLee.pdf': 'P1',
  'ROTHEvaCertificate2031.pdf': 'P12',
  'IanMcDonald.pdf': 'P14',
  'SeanOBrien.pdf': 'P5',
  'MaryAnnLee.pdf': 'ambiguous',
  'JoAnn Lee.pdf': 'noMatch',
  'LeeAnn Smith.pdf': 'ambiguous',
  'Rob Ward 3 May 2031.pdf': 'ambiguous',
  'Eva Roth, taught by Rob Ward.pdf': 'P12',
  'office@firm.example.pdf': 'ambiguous',
  'Hana Novak office@firm.example.pdf': 'P15',
  'Ian McDonald office@firm.example.pdf': 'P14',
};

const listResults = (fileNames) =>
  matchFileNames(fileNames, RUN_PARTICIPANTS, OTHER_PARTICIPANTS).map(
    ({ participant, problem }) => participant?.externalId ?? problem,
  );

for (const [fileName, expectedResult] of Object.entries(EXPECTED_RESULTS)) {
  test(`${fileName} gives ${expectedResult}`, () =>
    assert.deepEqual(listResults([fileName]), [expectedResult]));
}

test('neither of two files that match one person is assigned', () => {
  assert.deepEqual(listResults(['Ann Lee.pdf', 'Rose Ann Lee.pdf', 'P3.pdf']), [
    'severalFiles',
    'severalFiles',
    'P3',
  ]);
});

test('the files of macOS, Windows and Office are system files', () => {
  const fileNames = [
    '.DS_Store',
    '._Ann Lee.pdf',
    'Thumbs.db',
    'desktop.ini',
    '~$Ann Lee.docx',
    'Ann Lee.pdf',
  ];
  assert.deepEqual(
    fileNames.filter((fileName) => !isSystemFile(fileName)),
    ['Ann Lee.pdf'],
  );
});
