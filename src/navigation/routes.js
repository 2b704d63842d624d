import { BacklogScreen } from '../screens/BacklogScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { MyWorkScreen } from '../screens/MyWorkScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { ProjectListScreen } from '../screens/ProjectListScreen';
import { ScrumBoardScreen } from '../screens/ScrumBoardScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { ServerAddressScreen } from '../screens/ServerAddressScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SprintFormScreen } from '../screens/SprintFormScreen';
import { WorkspaceFormScreen } from '../screens/WorkspaceFormScreen';
import { WorkspacePickerScreen } from '../screens/WorkspacePickerScreen';

export const SIGNED_OUT_ROUTES = {
  ServerAddress: ServerAddressScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
};

/** A screen that the left menu opens also needs an entry in components/Project/menuSections.js. */
export const SIGNED_IN_ROUTES = {
  Backlog: BacklogScreen,
  ItemDetail: ItemDetailScreen,
  MyWork: MyWorkScreen,
  ProjectForm: ProjectFormScreen,
  ProjectList: ProjectListScreen,
  ScrumBoard: ScrumBoardScreen,
  Search: SearchScreen,
  SprintForm: SprintFormScreen,
  WorkspaceForm: WorkspaceFormScreen,
  WorkspacePicker: WorkspacePickerScreen,
};
