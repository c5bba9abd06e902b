import type { Extension } from '../domain/returns/extensions';
import { listExtensions } from '../services/extensions/read-extensions';
import {
  deleteExtension,
  previewExtension,
  saveExtension,
  type ExtensionPreview,
  type SaveExtensionInput,
} from '../services/extensions/save-extension';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useExtensions(): Extension[] | undefined {
  return useServiceQuery(['extensions'], listExtensions);
}

export function useExtensionPreview(input: SaveExtensionInput): ExtensionPreview | undefined {
  return useServiceQuery(['extension-preview', input], (context) =>
    previewExtension(context, input),
  );
}

export function useSaveExtension(
  options: MutationOptions<SaveExtensionInput, Extension>,
): ServiceMutation<SaveExtensionInput> {
  return useServiceMutation(saveExtension, { ...options, isLongRunning: true });
}

export function useDeleteExtension(
  options: MutationOptions<string, void>,
): ServiceMutation<string> {
  return useServiceMutation(deleteExtension, { ...options, isLongRunning: true });
}
