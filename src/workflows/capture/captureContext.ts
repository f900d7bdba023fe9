import type { FrameFormat, LensCapabilities } from '../../domain/lens';
import type { WorkflowContext } from '../context';
import type { ProcessingQueue } from '../processing/ProcessingQueue';
import type { SharedCamera } from './SharedCamera';

export interface CaptureContext extends WorkflowContext {
  processing: ProcessingQueue;
  sharedCamera: SharedCamera;
}

/** The lens and format of one capture. */
export interface CameraConfiguration {
  lens: LensCapabilities;
  format: FrameFormat;
}
