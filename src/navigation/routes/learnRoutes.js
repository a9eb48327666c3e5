export const learnRoutes = {
  area: 'Learn',
  slices: [],
  titles: {
    Learn: 'home.learn',
    CoursePath: 'learn.lessons',
    Lesson: 'learn.lesson',
    Quiz: 'quiz.title',
    QuizResult: 'quiz.result',
    Review: 'review.title',
    ReviewResult: 'review.title',
    Completion: 'completion.title',
    LessonSearch: 'search.title',
    FirstAid: 'home.firstAid',
    FirstAidCard: 'home.firstAid',
  },
};

// Removing a learner removes their game saves too, so that slice must be open.
export const learnerRoutes = {
  area: 'Learners',
  slices: ['games'],
  titles: { Learners: 'learners.title', LearnerForm: 'learners.formTitle' },
};
