import { AccountSettingsScreen } from '../screens/AccountSettingsScreen';
import { BacklogScreen } from '../screens/BacklogScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DeleteProjectScreen } from '../screens/DeleteProjectScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { InviteFormScreen } from '../screens/InviteFormScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { IssueBoardScreen } from '../screens/IssueBoardScreen';
import { ImageViewerScreen } from '../screens/ImageViewerScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { JoinWorkspaceScreen } from '../screens/JoinWorkspaceScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { MyWorkScreen } from '../screens/MyWorkScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { ProjectListScreen } from '../screens/ProjectListScreen';
import { ProjectNameScreen } from '../screens/ProjectNameScreen';
import { ProjectSettingsScreen } from '../screens/ProjectSettingsScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { ReleaseAnalyticsScreen } from '../screens/ReleaseAnalyticsScreen';
import { ReleaseBoardScreen } from '../screens/ReleaseBoardScreen';
import { ReleaseFormScreen } from '../screens/ReleaseFormScreen';
import { ScrumBoardScreen } from '../screens/ScrumBoardScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { ServerAddressScreen } from '../screens/ServerAddressScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SprintAnalyticsScreen } from '../screens/SprintAnalyticsScreen';
import { SprintFormScreen } from '../screens/SprintFormScreen';
import { TimeZoneScreen } from '../screens/TimeZoneScreen';
import { WorkspaceFormScreen } from '../screens/WorkspaceFormScreen';
import { WorkspaceMembersScreen } from '../screens/WorkspaceMembersScreen';
import { WorkspaceNameScreen } from '../screens/WorkspaceNameScreen';
import { WorkspacePickerScreen } from '../screens/WorkspacePickerScreen';

export const SIGNED_OUT_ROUTES = {
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  ServerAddress: ServerAddressScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
};

/** A screen that the left menu opens also needs an entry in components/Project/menuSections.js. */
export const SIGNED_IN_ROUTES = {
  AccountSettings: AccountSettingsScreen,
  Backlog: BacklogScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteProject: DeleteProjectScreen,
  DisplayName: DisplayNameScreen,
  InviteForm: InviteFormScreen,
  Import: ImportScreen,
  IssueBoard: IssueBoardScreen,
  ImageViewer: ImageViewerScreen,
  ItemDetail: ItemDetailScreen,
  JoinWorkspace: JoinWorkspaceScreen,
  Members: MembersScreen,
  MyWork: MyWorkScreen,
  Notifications: NotificationsScreen,
  ProjectForm: ProjectFormScreen,
  ProjectList: ProjectListScreen,
  ProjectName: ProjectNameScreen,
  ProjectSettings: ProjectSettingsScreen,
  ReleaseAnalytics: ReleaseAnalyticsScreen,
  ReleaseBoard: ReleaseBoardScreen,
  ReleaseForm: ReleaseFormScreen,
  ScrumBoard: ScrumBoardScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  SprintAnalytics: SprintAnalyticsScreen,
  SprintForm: SprintFormScreen,
  TimeZone: TimeZoneScreen,
  WorkspaceForm: WorkspaceFormScreen,
  WorkspaceMembers: WorkspaceMembersScreen,
  WorkspaceName: WorkspaceNameScreen,
  WorkspacePicker: WorkspacePickerScreen,
};
