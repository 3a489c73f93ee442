import { Image, View } from "react-native";

import type { RecordData } from "@/types/records";

interface SignatureImageProps {
  signature: RecordData<"signature">;
  isFaded?: boolean;
  /** The size and the corner radius of the frame. */
  className: string;
}

export function SignatureImage({
  signature,
  isFaded = false,
  className,
}: SignatureImageProps) {
  return (
    <View className={`border border-border bg-paper p-1 ${className}`}>
      <Image
        accessible
        aria-label={`Signature of ${signature.name}`}
        source={{ uri: signature.imageUrl }}
        resizeMode="contain"
        style={{ width: "100%", height: "100%", opacity: isFaded ? 0.7 : 1 }}
      />
    </View>
  );
}
