import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";

import { useRequiredContext } from "@/hooks/useRequiredContext";
import { SiteContext } from "@/hooks/useSite";

type SetLayer = (layerId: string, content: ReactNode) => void;

const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws sheets and dialogs as ordinary views above the app. A native Modal is
 * avoided because iOS drops a modal, camera or share sheet that opens while
 * another modal is open or closing.
 */
export function PortalHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(layerId);
      else nextLayers.set(layerId, content);
      return nextLayers;
    });
  }, []);

  return (
    <PortalContext value={setLayer}>
      {/* Without `collapsable`, a change of `aria-hidden` reparents the native children. */}
      <View
        collapsable={false}
        aria-hidden={layers.size > 0}
        className="flex-1"
      >
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          className="absolute inset-0"
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/**
 * `children` update one commit after their owner. Keep the state of a text
 * input inside `children` (as the form fields do), or its cursor will jump.
 */
export function Portal({ children }: { children: ReactNode }) {
  const setLayer = useRequiredContext(PortalContext, "PortalContext");
  const navigation = useContext(NavigationContext);
  const site = useContext(SiteContext);
  const layerId = useId();

  useLayoutEffect(() => {
    setLayer(
      layerId,
      <NavigationContext value={navigation}>
        <SiteContext value={site}>{children}</SiteContext>
      </NavigationContext>,
    );
  }, [setLayer, layerId, navigation, site, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);

  return null;
}
