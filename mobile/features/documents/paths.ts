/** Where a document's files lie in the app's folder. Stored documents depend on these names. */
export const paths = {
  folder: (id: string) => `documents/${id}`,
  original: (id: string) => `documents/${id}/original`,
  photo: (id: string, index: number) => `documents/${id}/photo-${index}`,
  cover: (id: string) => `documents/${id}/cover.jpg`,
  pageImage: (id: string, index: number) => `documents/${id}/page-${index}.jpg`,
  picture: (id: string, ref: string) => `documents/${id}/picture-${ref}.jpg`,
};
