export {storyOn} from './story';
export {rehearseOn} from './rehearsal';
