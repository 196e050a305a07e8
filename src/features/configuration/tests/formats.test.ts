import { MAX_CONTROLLER_LENGTHS, MAX_POINT_LENGTHS } from '@/shared/domain/configurationLimits';

import fieldLengths from '../../../../contract/configuration-field-lengths.json';
import toleranceCases from '../../../../contract/tolerances.json';
import { getHeaderSignature, listSampleValues } from '../domain/layout';
import { classifyTables, parseConfiguration } from '../domain/parseConfiguration';
import { readTables } from '../domain/readTables';
import {
  buildFile,
  CSV_HEADER,
  EDE_HEADER,
  listFields,
  loadExample,
  parseFiles,
  parseLines,
} from './sources';

describe('Ringout CSV and JSON', () => {
  it('reads the same records from both example files', async () => {
    const fromCsv = listFields(await parseFiles(loadExample('configuration.csv')));
    const fromJson = listFields(await parseFiles(loadExample('configuration.json')));

    expect(fromCsv.points).toHaveLength(6);
    expect(fromJson).toEqual(fromCsv);
  });

  it('keeps the first of two rows for one object', async () => {
    const { points, errors } = await parseLines(
      CSV_HEADER,
      '1,AHU,First,AI,1',
      '',
      '1,AHU,Second,AI,1',
    );

    expect(points).toMatchObject([{ fields: { name: 'First' } }]);
    expect(errors).toMatchObject([{ row: 4, message: 'AI:1 is already defined on row 2.' }]);
  });

  it('rejects a second controller with a used device instance', async () => {
    const { errors } = await parseLines(CSV_HEADER, '1,AHU,SA-T,AI,1', '1,VAV,ZN-T,AI,2');

    expect(errors).toMatchObject([
      { row: 3, message: 'Device instance 1 is already used by “AHU” on row 2.' },
    ]);
  });

  it.each([
    ['9,,SA-T,AI,1', 'Device 9 is not a controller'],
    [',Boiler,SA-T,AI,1', 'Controller “Boiler” is not in this import'],
    ['1,AHU,SA-T,analogInptu,1', 'not a BACnet type'],
    ['1,AHU,SA-T,AI,', 'Object instance is missing'],
    ['1,AHU,SA-T,AI,1.000', 'must be a whole number'],
    ['4194303,AHU,SA-T,AI,1', 'from 0 to 4194302'],
    [`1,AHU,${'x'.repeat(256)},AI,1`, 'Point name is longer than 255 characters'],
  ])('reports invalid row %#', async (line, message) => {
    const { errors } = await parseLines(CSV_HEADER, line);

    expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining(message) }]);
  });

  it.each(toleranceCases)('checks the tolerance "$text"', async ({ text, isValid }) => {
    const { errors } = await parseLines(`${CSV_HEADER},Tolerance`, `1,AHU,SA-T,AI,1,"${text}"`);

    expect(errors).toHaveLength(isValid ? 0 : 1);
  });

  it("reads a tolerance that ends in the point's units", async () => {
    const { points } = await parseLines(
      `${CSV_HEADER},Units,Tolerance`,
      '1,AHU,SA-T,AI,1,°F,±1 °F',
    );

    expect(points).toMatchObject([{ fields: { tolerance: '±1' } }]);
  });

  it('accepts a point of a controller that is already in the project', async () => {
    const source = classifyTables(await readTables([buildFile([CSV_HEADER, ',AHU,SA-T,AI,1'])]));

    const { points } = await parseConfiguration(source, [{ deviceInstance: 7, name: 'AHU' }]);

    expect(points).toMatchObject([{ deviceInstance: 7 }]);
  });

  it('links a separate JSON point list by controller ID', async () => {
    const document = {
      controllers: [{ id: 'c1', externalId: 'AHU', name: 'AHU-1', deviceInstance: 5 }],
      points: [{ controllerId: 'c1', name: 'SA-T', objectType: 'AI', objectInstance: 1 }],
    };

    expect((await parseLines(JSON.stringify(document))).points).toMatchObject([
      { deviceInstance: 5 },
    ]);
  });

  it('uses the field lengths of the server', () => {
    expect([MAX_CONTROLLER_LENGTHS, MAX_POINT_LENGTHS]).toEqual(
      fieldLengths.map(table => table.maxLengths),
    );
  });
});

describe('EDE', () => {
  it('counts controllers, points and ignored objects', async () => {
    const { controllers, points, ignoredCount } = await parseFiles(loadExample('tower-a_EDE.csv'));

    expect([controllers.length, points.length, ignoredCount]).toEqual([1, 4, 1]);
  });

  it('takes state texts from a companion file in any position', async () => {
    const { points } = await parseFiles(
      loadExample('tower-a_StateTexts.csv'),
      loadExample('tower-a_EDE.csv'),
    );

    expect(points[3]?.fields.stateTexts).toEqual(['Stopped', 'Running']);
  });

  it('takes a proprietary unit from a companion file', async () => {
    const units = buildFile(['#Code;Unit Text', '300;l/100km'], 'units.csv');

    const { points } = await parseFiles(buildFile([EDE_HEADER, 'a;1;A;0;1;300;']), units);

    expect(points[0]?.fields.units).toBe('l/100km');
  });

  it('keeps inline state texts only if their numbers are certain', async () => {
    const { points } = await parseLines(
      EDE_HEADER,
      'a;1;A;3;1;;[Aus|Ein]',
      'b;1;B;19;1;;[In|Betrieb|Aus]',
    );

    expect(points.map(({ fields }) => fields.stateTexts)).toEqual([['Aus', 'Ein'], undefined]);
  });

  it('adds the controller of a file without device rows', async () => {
    const { controllers } = await parseLines(EDE_HEADER, 'a;12;A;0;1');

    expect(controllers).toMatchObject([{ fields: { deviceInstance: 12 } }]);
  });

  it('rejects a point whose device row is missing from a file that has others', async () => {
    const { errors } = await parseLines(EDE_HEADER, 'd;1;AHU;8;1', 'a;2;A;0;1');

    expect(errors).toMatchObject([{ row: 3, message: expect.stringContaining('Device 2') }]);
  });

  it('keeps two objects that share a name', async () => {
    expect((await parseLines(EDE_HEADER, 'a;1;A.b;0;1', 'a;1;A.b;0;2')).points).toHaveLength(2);
  });

  it('reads a misspelled mandatory column by its position', async () => {
    const { points } = await parseLines(
      'keyname,devise-instanse,object-name,objekt-type,object-instance',
      'a,4,A,1,2',
    );

    expect(points).toMatchObject([
      { deviceInstance: 4, fields: { objectType: 'AO', objectInstance: 2 } },
    ]);
  });

  it('skips the metadata and header of a second joined export', async () => {
    const { errors } = await parseLines(
      EDE_HEADER,
      'a;1;A;0;1',
      'PROJECT_NAME;B',
      EDE_HEADER,
      'b;2;B;0;1',
    );

    expect(errors).toEqual([]);
  });
});

describe('lists and schedules', () => {
  it('reads a VOLTTRON registry as a list without a controller', async () => {
    const result = await parseLines(
      'Reference Point Name,Volttron Point Name,Units,BACnet Object Type,Property,Index',
      'Plant.SA-T,SupplyTemp,degreesFahrenheit,analogInput,presentValue,3',
    );

    expect(listFields(result)).toMatchObject({
      controllers: [],
      points: [
        {
          deviceInstance: null,
          name: 'Plant.SA-T',
          description: 'SupplyTemp',
          units: '°F',
          objectInstance: 3,
        },
      ],
    });
  });

  it('reads a Niagara table with its facets', async () => {
    const result = await parseLines(
      '#Path,Name,Type,Object ID,Facets',
      '/points/a,Zone$20Temp,Numeric Point,analogValue:36,units=u:fahrenheit;°F;(K);*0.55+255;|precision=i:1',
      '/points/b,Fan,Boolean Point,binaryOutput:1,trueText=s:On|falseText=s:Off',
      '/points/c,Setpoints,Folder,,',
    );

    expect(result.ignoredCount).toBe(1);
    expect(listFields(result).points).toMatchObject([
      { name: 'Zone Temp', objectType: 'AV', objectInstance: 36, units: '°F' },
      { name: 'Fan', units: undefined, stateTexts: ['Off', 'On'] },
    ]);
  });

  it('reads a controller schedule without its total row', async () => {
    const result = await parseLines('Tag,Instance,Level', 'VAV-1,101,L1', 'Total,101,');

    expect(listFields(result).controllers).toEqual([
      { name: 'VAV-1', deviceInstance: 101, floor: 'L1' },
    ]);
  });
});

describe('unknown tables', () => {
  const file = buildFile(['Plant list', 'Bezeichnung;Art;Nummer', 'Zuluft;AI;1', 'Abluft;AI;2']);

  it('offers the values below the header as samples', async () => {
    const { unknownLayouts } = classifyTables(await readTables([file]));

    expect(unknownLayouts.map(layout => listSampleValues(layout, 0))).toEqual([
      ['Zuluft', 'Abluft'],
    ]);
  });

  it('reads the table with a mapping saved for its header', async () => {
    const signature = getHeaderSignature(['BEZEICHNUNG', 'Art', 'Nummer', '']);
    const savedMappings = { [signature]: { pointName: 0, objectType: 1, objectInstance: 2 } };

    const { points } = await parseConfiguration(
      classifyTables(await readTables([file]), savedMappings),
    );

    expect(points.map(({ fields }) => fields.name)).toEqual(['Zuluft', 'Abluft']);
  });
});
