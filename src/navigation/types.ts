import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Rewards } from '../api/generated';
import type { Position } from '../lib/geo';

export type TabParamList = {
  /** `center` moves the map there. */
  Explore: { center?: Position } | undefined;
  Adventures: undefined;
  Search: undefined;
  Profile: undefined;
};

export interface ViewerPhoto {
  path: string;
  title: string;
  caption?: string;
  /** Adds a way to open the framie. */
  framieId?: string;
}

export type RootStackParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  /** `isRecovery` follows a magic link, and lets the user skip the screen. */
  SetPassword: { isRecovery?: boolean } | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  FramieDetail: { framieId: string };
  /** Edits `framieId`, or creates a framie near `position`. */
  FramieEditor: { framieId?: string; position?: Position } | undefined;

  AdventureDetail: { adventureId: string };
  /** Renames `adventureId`, or creates an adventure whose first stops are `framieIds`. */
  AdventureEditor: { adventureId?: string; framieIds?: string[] } | undefined;
  AdventureMap: { adventureId: string };
  AddStops: { adventureId: string };
  PlanWalk: { origin?: Position } | undefined;

  MatchCamera: { framieId: string; adventureId?: string };
  /** `rewards` are those of the match or start that completed the adventure. */
  Completion: { adventureId: string; rewards: Rewards };
  Uploads: undefined;

  /** Edits `collectionId`, or creates a collection pre-filled from `adventureId`. */
  CollectionEditor: { collectionId?: string; adventureId?: string } | undefined;
  CollectionDetail: { collectionId: string } | { shareSlug: string };
  PhotoViewer: { photos: ViewerPhoto[]; initialIndex: number };

  Logbook: undefined;
  MatchDetail: { matchId: string };

  UserProfile: { userId: string };
  UserAdventures: { userId: string };
  UserCollections: { userId: string };
  EditProfile: undefined;
  FollowList: { userId: string; kind: 'followers' | 'following' };
  PointHistory: undefined;
  MyFramies: undefined;

  Settings: undefined;
  BlockedUsers: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Moderation: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
