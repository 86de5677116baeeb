import { getDocumentAsync } from 'expo-document-picker';

/** Local files of any type; none if the member cancels. The system's picker needs no permission. */
export const pickDocuments = async () => {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({
        uri,
        name,
        mimeType,
        size,
        ...(file && { blob: file }),
    }));
};
