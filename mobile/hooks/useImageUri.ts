import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { type DocumentImage, loadImage } from "@/features/documents/images";
import { useActivity } from "@/stores/activityStore";
import { useServices } from "./useServices";

export interface ImageState {
  uri: string | null | undefined;
  error: Error | null;
  retry: () => void;
}

/** An image that could not be had is tried again when the connection returns. */
export function useImageUri(image: DocumentImage, isWanted = true): ImageState {
  const services = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ["image", image.path],
    queryFn: () => loadImage(services, image),
    enabled: isWanted,
  });

  useEffect(() => {
    if (!error) return;
    return useActivity.subscribe((now, before) => {
      if (now.isOnline && !before.isOnline) void refetch();
    });
  }, [error, refetch]);

  return { uri: data, error, retry: () => void refetch() };
}
