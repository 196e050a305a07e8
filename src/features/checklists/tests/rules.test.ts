import type { InstallStatus } from '@/shared/database/schema/controllers';
import { parseNumber } from '@/shared/domain/numbers';
import {
  deriveDefaultItemId,
  deriveDefaultTemplateId,
  deriveResponseId,
} from '@/shared/domain/recordIds';

import answerCases from '../../../../contract/checklist-answers.json';
import idCases from '../../../../contract/checklist-ids.json';
import numberCases from '../../../../contract/checklist-numbers.json';
import templateKeyCases from '../../../../contract/default-template-keys.json';
import transitionCases from '../../../../contract/install-transitions.json';
import { blocksSubmission, isAnswered, isFailing, type ItemType } from '../domain/answers';
import { getNextInstallStatus, type InstallAction } from '../domain/installTransitions';
import { getDefaultTemplateKey } from '../domain/templateChoice';

it.each(numberCases)('parses "$text" as $expected', ({ text, expected }) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(answerCases)('evaluates $name', ({ item, answer, expected }) => {
  const entry = {
    item: { ...item, type: item.type as ItemType },
    response: answer,
    photoCount: answer.photoCount,
  };

  expect({
    isAnswered: isAnswered(entry),
    isFailing: isFailing(entry),
    blocksSubmission: blocksSubmission(entry),
  }).toEqual(expected);
});

it.each(transitionCases)('$action from $status gives $expected', ({ status, action, expected }) => {
  expect(getNextInstallStatus(status as InstallStatus, action as InstallAction)).toBe(expected);
});

it.each(templateKeyCases)('gives $name the $expected template', ({ expected, ...controller }) => {
  expect(getDefaultTemplateKey(controller)).toBe(expected);
});

it.each(idCases)('derives the same IDs as the server', ({ expected, ...keys }) => {
  const templateId = deriveDefaultTemplateId(keys.projectId, keys.templateKey);
  const itemId = deriveDefaultItemId(templateId, keys.itemKey);

  expect({ templateId, itemId, responseId: deriveResponseId(keys.controllerId, itemId) }).toEqual(
    expected,
  );
});
