import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useDevice } from "@/contexts/device";
import { useAppSelector } from "@/store/hooks";
import { selectToken } from "@/store/session/slice";

interface ServerPhotoProps extends Omit<ImageProps, "source"> {
  url: string;
}

/** A photo from our server, which shows them only to members. */
export function ServerPhoto({ url, ...props }: ServerPhotoProps): ReactElement {
  const { apiUrl } = useDevice();
  const token = useAppSelector(selectToken);

  return (
    <Image
      source={{
        uri: apiUrl + url,
        headers: { Authorization: `Bearer ${token}` },
      }}
      recyclingKey={url}
      {...props}
    />
  );
}
