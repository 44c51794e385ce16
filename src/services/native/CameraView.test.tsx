import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import {
  Camera,
  type CameraPhotoOutput,
  type CameraRef,
  type CameraViewProps as LibraryCameraProps,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraHandle } from '../camera';
import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const MockCamera = Camera as unknown as jest.Mock<null, [LibraryCameraProps]>;
const capturePhotoToFile: jest.MockedFn<CameraPhotoOutput['capturePhotoToFile']> = jest.fn();

function FakeCamera({ ref }: LibraryCameraProps) {
  const controller = { device: { hasFlash: true }, maxZoom: 8 };
  useImperativeHandle(ref, () => ({ controller }) as CameraRef);
  return null;
}

function getCameraProps() {
  return MockCamera.mock.lastCall![0];
}

function renderCameraView() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<CameraView {...props} isActive zoom={2} />);
  return props;
}

beforeEach(() => {
  MockCamera.mockImplementation(FakeCamera);
  jest.mocked(usePhotoOutput).mockReturnValue({ capturePhotoToFile } as never);
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/photo.jpg' });
});

test('resolves a capture with a file URI', async () => {
  const { ref } = renderCameraView();

  expect(await ref.current?.capturePhoto({ isFlashOn: false })).toBe('file:///cache/photo.jpg');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('maps isFlashOn=%s to flashMode %s', async (isFlashOn, flashMode) => {
  const { ref } = renderCameraView();

  await ref.current?.capturePhoto({ isFlashOn });

  expect(capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {});
});

test('reports the capabilities when the session starts', () => {
  const { onReady } = renderCameraView();

  act(() => getCameraProps().onStarted?.());

  expect(onReady).toHaveBeenCalledWith({ hasFlash: true, maxZoom: 8 });
});

test('sets the zoom only after the session starts', () => {
  renderCameraView();
  const zoomBeforeStart = getCameraProps().zoom;

  act(() => getCameraProps().onStarted?.());

  expect([zoomBeforeStart, getCameraProps().zoom]).toEqual([undefined, 2]);
});

test('reports a session error', () => {
  const { onError } = renderCameraView();
  const error = new Error('Camera is disabled');

  getCameraProps().onError?.(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('ignores a superseded zoom change', () => {
  const { onError } = renderCameraView();

  getCameraProps().onError?.(
    new Error('androidx.camera.core.CameraControl$OperationCanceledException: new zoomRatio'),
  );

  expect(onError).not.toHaveBeenCalled();
});
