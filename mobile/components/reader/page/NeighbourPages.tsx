import { usePage } from "@/hooks/useDocument";

interface NeighbourPagesProps {
  documentId: string;
  pageIndex: number;
}

/** Keeps the pages on either side loaded, so that a turn shows no blank frame. */
export function NeighbourPages({ documentId, pageIndex }: NeighbourPagesProps): null {
  usePage(documentId, pageIndex - 1);
  usePage(documentId, pageIndex + 1);
  return null;
}
