import { limits } from '@shared/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const newAdmin = async () => (await createFirm(server, { agents: 0 })).admin;
const upload = (admin, file, query = '') => admin.request('post', `/contacts/import${query}`, Buffer.from(file));
const stored = async (admin, query = '') =>
  (await admin.get(`/contacts${query}`)).items.map(({ name, company, numbers }) => [name, company, ...numbers]);

describe('shared contacts', () => {
  test('any member shares one, and it is found by name or by a number in any spelling', async () => {
    const { admin, agents } = await createFirm(server);
    await agents[0].post('/contacts', {
      name: 'Åsa Öhman',
      company: '100% Puu Oy',
      numbers: ['040 123 4567', '+358401234567'],
    });
    await admin.post('/contacts', { name: 'Ville Virta', numbers: ['+46 70 765 43 21'] });
    for (const search of ['ohman ASA', '0% puu', '040 123', '+358 (0)40-123 4567', '00358401234567']) {
      expect(await stored(admin, `?search=${encodeURIComponent(search)}`), search).toEqual([
        ['Åsa Öhman', '100% Puu Oy', '+358401234567'],
      ]);
    }
    expect(await stored(admin, '?search=V_lle')).toEqual([]);
  });

  test('pages follow each other even when the last one read is deleted', async () => {
    const admin = await newAdmin();
    for (const name of ['Cecilia', 'Aino', 'Bertta']) await admin.post('/contacts', { name, numbers: ['0401234567'] });
    const first = await admin.get('/contacts?limit=2');
    await admin.delete(`/contacts/${first.items[1].id}`);
    const second = await admin.get(`/contacts?limit=2&cursor=${encodeURIComponent(first.nextCursor)}`);
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Aino', 'Bertta', 'Cecilia']);
    expect(second.nextCursor).toBeNull();
  });

  test('a search goes on in order behind thousands of other contacts', async () => {
    const admin = await newAdmin();
    const others = Array.from({ length: 3100 }, (_, index) => `Matti ${index}`);
    const wanted = ['Aino Virta', 'Ulla Virtanen', 'Ville Virta'];
    await upload(admin, ['Name,Phone', ...[...others, ...wanted].map((name) => `${name},0401234567`)].join('\n'));
    const first = await admin.get('/contacts?search=virta&limit=2');
    const second = await admin.get(`/contacts?search=virta&cursor=${encodeURIComponent(first.nextCursor)}`);
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(wanted);
  });

  test('a bad number is named, and a save over a newer one is refused', async () => {
    const admin = await newAdmin();
    const { id, version } = await admin.post('/contacts', { name: 'Aino', numbers: ['0401234567'] });
    const bad = await admin.request('patch', `/contacts/${id}`, { numbers: ['0401234567', '12'] });
    expect([bad.status, Object.keys(bad.body.fields)]).toEqual([400, ['numbers.1']]);
    await admin.patch(`/contacts/${id}`, { numbers: ['0507654321'], version });
    expect((await admin.request('patch', `/contacts/${id}`, { name: 'Aina', version })).body.code).toBe(
      'edit_conflict',
    );
    expect(await stored(admin)).toEqual([['Aino', null, '+358507654321']]);
  });
});

const card = (version, ...lines) => ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

describe('importing', () => {
  test.each([
    ['plain CSV', 'Name,Company,Mobile,Phone\nPäivi Mäki,"Puu, Oy",+358401234567,+35891234567'],
    [
      'Finnish Excel',
      '\uFEFFAsiakkaat 2030;;;\r\n;;;\r\nNIMI;Yritys;Matkapuhelin;Puh.\r\n\r\n Päivi  Mäki ;Puu, Oy;401234567;09-123 4567\r\n;;;\r\n',
    ],
    [
      'Swedish with tabs',
      'Förnamn\tEfternamn\tFöretag\tTelefonnummer\rPa\u0308ivi\tMäki\tPuu, Oy\t040 123 4567 / (09) 123 4567',
    ],
    ['spreadsheet guards', 'sep=;\nName;Company;Mobile;Phone\nPäivi Mäki;Puu, Oy;="0401234567";\'+35891234567'],
    ['numbers as decimals', 'Name;Company;Mobile;Phone\nPäivi Mäki;Puu, Oy;358401234567,00;91234567.0'],
    [
      'Google',
      'First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nPäivi,,Mäki,,"Puu, Oy",Mobile,+358 40 1234567 ::: +358 9 1234567,Work Fax,+358 9 7654321',
    ],
    [
      'Outlook',
      '"First Name","Last Name","Company","Notes","Mobile Phone","Business Fax","Business Phone"\r\n"Päivi","Mäki","Puu, Oy","Two\r\nlines","+358 (0)40 1234567","09 7654321","09 1234567 x 12"',
    ],
    [
      'iPhone',
      card(
        '3.0',
        'N:Mäki;Päivi;;;',
        'FN:Päivi Mä',
        ' ki',
        'ORG:Puu\\, Oy;Myynti',
        'TEL;type=CELL;type=VOICE;type=pref:040\u00a01234567',
        'item1.TEL:09 1234567',
        'TEL;type=WORK;type=FAX:09 7654321',
      ),
    ],
    [
      'Android',
      card(
        '2.1',
        'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4D=C3=A4=6B=69;=50=C3=',
        '=A4=69=76=69;;;',
        'ORG:Puu, Oy',
        'TEL;CELL:0401234567',
        'TEL;WORK;VOICE:091234567',
        'TEL;WORK;FAX:097654321',
        'PHOTO;ENCODING=BASE64;JPEG:AAAA',
        ' BBBB',
        '',
      ),
    ],
    [
      'vCard 4',
      card(
        '4.0',
        'FN:Päivi Mäki',
        'ORG:Puu\\, Oy',
        'TEL;VALUE=uri;TYPE="cell,voice":tel:+358-40-1234567',
        'TEL;VALUE=uri:tel:+358-9-1234567',
      ),
    ],
  ])('%s gives the same contact, and nothing the second time', async (_kind, file) => {
    const admin = await newAdmin();
    expect((await upload(admin, file)).body).toMatchObject({ added: 1, updated: 0, skipped: 0, remarks: [] });
    expect((await upload(admin, file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
    expect(await stored(admin)).toEqual([['Päivi Mäki', 'Puu, Oy', '+358401234567', '+35891234567']]);
  });

  test('the preview names each skipped row with its reason, and saves nothing', async () => {
    const admin = await newAdmin();
    const rows = [
      'Name;Phone',
      'Aino;0401234567, 12',
      '',
      'Bertta;',
      ';0401234567',
      'Daniel;3,58401E+11',
      'Eva;46701234567',
      'Frank;(333) 555-6621',
    ];
    const { body } = await upload(admin, rows.join('\n'), '?preview=true');
    expect(body).toMatchObject({
      added: 2,
      skipped: 4,
      sample: [{ numbers: ['+358401234567'] }, { numbers: ['+46701234567'] }],
    });
    expect(body.remarks.map(({ row, skipped, reason }) => [row, skipped, reason])).toEqual([
      [2, false, '“12” is not a phone number of 8–15 digits.'],
      [4, true, 'No phone number.'],
      [5, true, 'No name or company.'],
      [6, true, expect.stringContaining('rounded')],
      [8, true, expect.stringContaining('country code')],
    ]);
    expect(await stored(admin)).toEqual([]);
  });

  test('a known contact gains numbers, while namesakes and colleagues stay apart', async () => {
    const admin = await newAdmin();
    await upload(admin, 'Name,Company,Phone\nMatti Virta,Puu Oy,091234567');
    const file =
      'Name,Company,Phone\nmatti virta,Puu Oy,0401234567\nLiisa Lehto,Puu Oy,091234567\nMatti Virta,Teräs Oy,0507654321';
    const replies = await Promise.all([upload(admin, file), upload(admin, file)]);
    expect(replies.map(({ body }) => [body.added, body.updated]).sort()).toEqual([
      [0, 0],
      [2, 1],
    ]);
    expect(await stored(admin)).toEqual([
      ['Liisa Lehto', 'Puu Oy', '+35891234567'],
      ['Matti Virta', 'Puu Oy', '+35891234567', '+358401234567'],
      ['Matti Virta', 'Teräs Oy', '+358507654321'],
    ]);
  });

  test.each([
    ['Windows text', Buffer.from('Nimi;Puhelin\nPäivi;0401234567', 'latin1'), 400, 'CSV UTF-8'],
    ['UTF-16', Buffer.from('\uFEFFNimi;Puhelin\nAino;0401234567', 'utf16le'), 400, 'CSV UTF-8'],
    ['an empty file', '\n', 400, 'empty'],
    ['no header', 'Aino,0401234567', 400, 'header row'],
    ['an open quote', 'Name,Phone\nAino,0401234567\n"Bertta,0401234568\nCecilia,0401234569', 400, 'Row 3'],
    ['a quote that swallows rows', 'Name,Phone\n"Aino,0401234567\nBertta,0401234568\n"Eva",0401234569', 400, 'Row 2'],
    ['a cut card', `${card('3.0', 'FN:Aino', 'TEL:0401234567')}BEGIN:VCARD\nFN:Bertta\nTEL:04012345`, 400, 'Card 2'],
    ['too many rows', `Name,Phone\n${'A,\n'.repeat(limits.importContacts + 1)}`, 413, '50,000'],
    ['too many bytes', Buffer.alloc(limits.importBytes + 1, 'a'), 413, '10 MB'],
  ])('%s is refused with the cause', async (_kind, file, status, cause) => {
    const admin = await newAdmin();
    expect(await upload(admin, file)).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
    expect(await stored(admin)).toEqual([]);
  });
});
