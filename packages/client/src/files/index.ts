export type { AesGcm, Bytes, ChunkSource, FileAccess } from "./access";
export { downloadSecretFile } from "./download";
export { type DeviceAttachment, revealFile, sealedFileSchema } from "./sealed-file";
export { cancelUpload, uploadFile, type UploadTicket } from "./upload";
export { webCryptoAes } from "./web-crypto";
