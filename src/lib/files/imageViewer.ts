import { create } from 'zustand';

export interface ViewerImage {
  uri: string;
  title: string;
  onSave: () => void;
  onShare: () => void;
}

export const useImageViewerStore = create<{ image: ViewerImage | null }>(() => ({ image: null }));

export function openImageViewer(image: ViewerImage): void {
  useImageViewerStore.setState({ image });
}

export function closeImageViewer(): void {
  useImageViewerStore.setState({ image: null });
}

export function useIsImageViewerOpen(): boolean {
  return useImageViewerStore(({ image }) => image !== null);
}
