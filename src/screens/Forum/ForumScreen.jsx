import { useSelector } from 'react-redux';
import { selectMember } from '../../store/forum/forumSlice.js';
import SignInForm from './SignInForm.jsx';
import TopicList from './TopicList.jsx';

export default function ForumScreen({ navigation }) {
  return useSelector(selectMember) ? <TopicList navigation={navigation} /> : <SignInForm />;
}
