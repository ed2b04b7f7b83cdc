import './support/nativeModules';
import '../support/setupScreens';

import { createNativeServices } from '../../app/services';
import { createFakeServices } from '../fakes';

// Metro turns each model file into an asset number.
jest.mock('../../assets/generated/detection.onnx', () => 1);
jest.mock('../../assets/generated/recognition.onnx', () => 2);
jest.mock('../../assets/generated/scripts.onnx', () => 3);
jest.mock('../../assets/generated/cjk.onnx', () => 4);

const listMembers = (services) =>
  Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map((memberName) => `${serviceName}.${memberName}`),
  );

test('the phone has every service that the screen tests fake', () => {
  expect(Object.keys(createNativeServices()).sort()).toEqual(
    Object.keys(createFakeServices()).sort(),
  );
});

test('the fakes have every member of the phone services', () => {
  expect(listMembers(createFakeServices())).toEqual(
    expect.arrayContaining(listMembers(createNativeServices())),
  );
});
