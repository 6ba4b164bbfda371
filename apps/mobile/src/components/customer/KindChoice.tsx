import { memo } from "react";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { tripEdited } from "../../state/slices/drafts";
import { Segments } from "../../ui/Segments";
import { KIND_SEGMENTS } from "../kinds";

export const KindChoice = memo(function KindChoice() {
  const dispatch = useAppDispatch();
  const kind = useAppSelector((state) => state.drafts.trip.kind);
  return (
    <Segments
      label="Kind of trip"
      segments={KIND_SEGMENTS}
      value={kind}
      onChange={(next) => dispatch(tripEdited({ kind: next }))}
    />
  );
});
