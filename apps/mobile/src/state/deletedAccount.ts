import type { Dispatch } from "@reduxjs/toolkit";
import { signedOut } from "./events";
import { noticeRaised } from "./slices/notices";

/** Leaves nothing of the account on this phone, whichever phone deleted it. */
export function forgetDeletedAccount(dispatch: Dispatch) {
  dispatch(signedOut());
  dispatch(
    noticeRaised({
      topic: "done",
      title: "Your account is closed",
      body: "Your data will be removed within 30 days.",
      lasting: false,
    }),
  );
}
