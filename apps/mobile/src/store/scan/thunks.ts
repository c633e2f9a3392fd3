import type { UploadedPhoto } from "@copita/validators/photo";
import type { BarcodeScan, ScanResult } from "@copita/validators/scan";
import { baseApi } from "@/lib/api/base";
import type { ServerRequest } from "@/lib/api/client";
import { photoUpload } from "@/lib/api/photos";
import type { Picture } from "@/lib/device/photos";
import { refreshUser } from "@/store/account/thunks";
import { readActivityPosition } from "@/store/nearby/activity-position";
import type { AppThunk } from "@/store/types";
import { type Scan, scanEnded, selectLatestScan } from "./slice";

// Longer than the server gives the recognizer, so that its own message arrives first.
const LABEL_TIMEOUT_MS = 45_000;

export function scanBarcode(
  body: BarcodeScan,
  signal: AbortSignal,
): AppThunk<Scan> {
  return sendScanRequest(
    { method: "POST", url: "/scan/barcode", body },
    signal,
  );
}

export function scanPicture(
  picture: Picture,
  signal: AbortSignal,
): AppThunk<Scan> {
  return async (dispatch, _, { device, callServer }) => {
    const photo = await device.photos.shrink(picture);
    const { url: photoUrl } = await callServer<UploadedPhoto>(
      photoUpload(photo),
      signal,
    );
    const request: ServerRequest = {
      method: "POST",
      url: "/scan/label",
      body: { photoUrl },
      timeoutMs: LABEL_TIMEOUT_MS,
    };
    return {
      ...(await dispatch(sendScanRequest<ScanResult>(request, signal))),
      photoUrl,
    };
  };
}

/** Says which bottle the latest scan showed, and suggests its barcode if we did not know it. */
export function confirmScan(spiritId: string): AppThunk {
  return async (dispatch, getState, { callServer }) => {
    const scan = selectLatestScan(getState());
    if (!scan) return;
    dispatch(scanEnded());

    const { scanId, unknownBarcode: barcode, photoUrl } = scan;
    if (barcode)
      await callServer({
        method: "POST",
        url: "/suggestions/barcodes",
        body: { barcode, spiritId, photoUrl },
      });
    await dispatch(
      sendScanRequest({
        method: "PUT",
        url: `/scans/${scanId}/spirit`,
        body: { spiritId },
      }),
    );
  };
}

/** Any of these requests may identify a spirit, which counts nearby and earns LXR. */
function sendScanRequest<Reply>(
  request: ServerRequest,
  signal?: AbortSignal,
): AppThunk<Reply> {
  return async (dispatch, _, { callServer }) => {
    const position = await dispatch(readActivityPosition());
    const reply = await callServer<Reply>(
      { ...request, body: { ...request.body, ...position } },
      signal,
    );

    dispatch(baseApi.util.invalidateTags(["Scans", "Suggestions"]));
    dispatch(refreshUser()).catch(() => {});
    return reply;
  };
}
