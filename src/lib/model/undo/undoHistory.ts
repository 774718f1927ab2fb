import type { MapDocument } from '../mapDocument';
import type { Patch } from '../patch';
import { invertStep, type StepInverse } from './invertStep';
import { isStepEmpty, recordPatches, type UndoStep } from './undoStep';

const MAX_UNDO_STEPS = 200;

/** This user's edits to one open map. Teammates' edits never enter it. */
export class UndoHistory {
  private readonly undoStack: UndoStep[] = [];
  private readonly redoStack: UndoStep[] = [];
  private readonly undoCallbacks = new WeakMap<UndoStep, () => void>();
  private lastGroupKey: string | undefined;

  /** `submitPatches` must apply the patches to `document` synchronously. */
  constructor(
    private readonly document: MapDocument,
    private readonly submitPatches: (patches: readonly Patch[]) => void,
  ) {}

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  /** Submits an edit. Consecutive edits with the same `groupKey` form one undo step. */
  commit(patches: readonly Patch[], groupKey?: string): void {
    if (patches.length === 0) return;
    const continuesGroup = groupKey !== undefined && groupKey === this.lastGroupKey;
    const step = continuesGroup ? this.undoStack.pop() : undefined;
    this.redoStack.length = 0;
    const wasPushed = this.submitStep(patches, this.undoStack, step);
    this.lastGroupKey = wasPushed ? groupKey : undefined;
    if (this.undoStack.length > MAX_UNDO_STEPS) this.undoStack.shift();
  }

  undo(): StepInverse | undefined {
    return this.revertLastStep(this.undoStack, this.redoStack);
  }

  redo(): StepInverse | undefined {
    return this.revertLastStep(this.redoStack, this.undoStack);
  }

  /** Resolves when the step that is now the newest is undone, which may never happen. */
  waitForUndo(): Promise<void> {
    const step = this.undoStack.at(-1);
    return new Promise((resolve) => {
      if (step) this.undoCallbacks.set(step, resolve);
    });
  }

  private revertLastStep(sourceStack: UndoStep[], targetStack: UndoStep[]): StepInverse | undefined {
    const step = sourceStack.pop();
    if (!step) return undefined;
    this.lastGroupKey = undefined;
    const inverse = invertStep(this.document, step);
    if (inverse.patches.length > 0) this.submitStep(inverse.patches, targetStack);
    this.undoCallbacks.get(step)?.();
    return inverse;
  }

  /** Returns whether the step was pushed: one with no net effect is dropped. */
  private submitStep(patches: readonly Patch[], stack: UndoStep[], step: UndoStep = new Map()): boolean {
    recordPatches(step, this.document, patches);
    this.submitPatches(patches);
    if (isStepEmpty(step)) return false;
    stack.push(step);
    return true;
  }
}
