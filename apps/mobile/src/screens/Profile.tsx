/** The account: its details, its vehicle and mode, signing out and deletion. */
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { DeletionDialog, SignOutDialog } from "../components/AccountDialogs";
import { RatingLine } from "../components/customer/DriverCard";
import { ModeSwitch } from "../components/ModeSwitch";
import { Avatar } from "../components/Photo";
import { SoundSwitch } from "../components/SoundSwitch";
import { SupportRow } from "../components/SupportRow";
import { refreshProfile } from "../state/thunks/account";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectMe, selectRegion } from "../state/selectors";
import { selectSimulating, simulatePosition } from "../state/simulation";
import { Card } from "../ui/Card";
import { CarIcon, FlaskConicalIcon, LogOutIcon, TrashIcon, UserIcon } from "../ui/icons";
import { LinkRow, RowGroup } from "../ui/LinkRow";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";
import { vehicleName } from "../wording/orders";

export function Profile() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const me = useAppSelector(selectMe);
  const demo = useAppSelector((state) => selectRegion(state)?.demo);
  const simulating = useAppSelector(selectSimulating);
  const [dialog, setDialog] = useState<"signOut" | "deletion" | null>(null);
  useFocusEffect(useCallback(() => void dispatch(refreshProfile()), [dispatch]));
  if (!me) return null;

  const { vehicle } = me;
  return (
    <Page testID="profile-screen" title="Profile">
      <Card className="flex-row items-center">
        <Avatar photo={me.photoUrl} name={me.name} size={64} />
        <View className="flex-1">
          <Text look="section" numberOfLines={2}>
            {me.name}
          </Text>
          <Text look="caption" color="muted">
            {me.email}
          </Text>
          <Text look="caption" color="muted">
            {me.phone}
          </Text>
          {vehicle && <RatingLine of={me} />}
        </View>
      </Card>
      <ModeSwitch />
      <SoundSwitch />
      <RowGroup>
        <LinkRow
          icon={UserIcon}
          label="Edit your details"
          onPress={() => navigation.navigate("EditProfile")}
        />
        <LinkRow
          icon={CarIcon}
          label={vehicle ? "Edit your vehicle" : "Add a vehicle"}
          detail={vehicle ? `${vehicleName(vehicle)} · ${vehicle.status}` : "To drive for others"}
          onPress={() => navigation.navigate("VehicleData")}
        />
        {demo && (
          <LinkRow
            icon={FlaskConicalIcon}
            label={simulating ? "Use my real position" : "Simulate my position"}
            detail="Demo only"
            onPress={() => dispatch(simulatePosition(!simulating))}
          />
        )}
      </RowGroup>
      <SupportRow />
      <RowGroup>
        <LinkRow icon={LogOutIcon} label="Sign out" onPress={() => setDialog("signOut")} />
        <LinkRow
          destructive
          icon={TrashIcon}
          label="Delete my data"
          onPress={() => setDialog("deletion")}
        />
      </RowGroup>
      <Text look="caption" color="muted" className="text-center">
        Roads and places © OpenStreetMap contributors, ODbL
      </Text>
      {dialog === "signOut" && <SignOutDialog onClose={() => setDialog(null)} />}
      {dialog === "deletion" && <DeletionDialog onClose={() => setDialog(null)} />}
    </Page>
  );
}
