import { describeReadError } from '../components/describeReadError';
import { BacnetError, type BacnetFailure } from '../domain/codec/BacnetError';

it.each<[BacnetFailure, string, string]>([
  [{ kind: 'error', errorClass: 1, errorCode: 31 }, 'Not on this controller', 'Object error'],
  [{ kind: 'error', errorClass: 2, errorCode: 32 }, 'Has no present value', 'Property error'],
  [{ kind: 'error', errorClass: 0, errorCode: 3 }, 'Controller is busy', 'Device error'],
  [{ kind: 'timeout' }, 'No answer', 'Communication error'],
  [{ kind: 'abort', reason: 4 }, 'Couldn’t be read', 'Communication error: aborted (4)'],
])('describes %j as "%s" and "%s"', (failure, explanation, errorClass) => {
  expect(describeReadError(new BacnetError(failure).message)).toEqual({ explanation, errorClass });
});
