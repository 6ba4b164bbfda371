import { CommonActions, useNavigation } from "@react-navigation/native";
import { memo, useEffect } from "react";
import { shallowEqual } from "react-redux";
import { useInFront } from "./opening";
import type { Destination } from "./routes";

/** Leaves the screen in front time to finish first. */
const DELAY_MS = 150;

export const Preload = memo(
  function Preload({ name, params }: Destination) {
    const navigation = useNavigation();
    const inFront = useInFront();
    useEffect(() => {
      if (!inFront) return;
      const preload = () => navigation.dispatch(CommonActions.preload(name, params));
      const timer = setTimeout(preload, DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, inFront, name, params]);
    return null;
  },
  (before, after) => before.name === after.name && shallowEqual(before.params, after.params),
);
