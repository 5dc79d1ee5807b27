- id: d-4400
  level: B1
  topic: School
  title: An extension on the history paper
  voices: { Jiyoon: female, Professor: male }
  sentences:
    - id: s-4400-00
      speaker: Jiyoon
      english: I was wondering if I could get an extension on Friday's paper.
      korean: 금요일까지인 리포트 기한을 좀 연장받을 수 있을까 해서요.
      notes:
        - phrase: get an extension
          meaning: 기한을 연장받다
          explanation: 어느 과제인지는 on 뒤에 말해요. 교수가 연장해 주는 것은 give an extension이에요.
    - id: s-4400-01
      speaker: Professor
      english: You've known about it for a month. What's going on?
      korean: 한 달 전부터 알고 있던 과제잖아요. 무슨 일 있어요?
    - id: s-4400-02
      speaker: Jiyoon
      english: My apartment flooded, so I've been sleeping on a friend's couch.
      korean: 집에 물난리가 나서 친구네 소파에서 자고 있어요.
    - id: s-4400-03
      speaker: Professor
      english: I'm sorry to hear that. How far along are you?
      korean: 고생이 많네요. 어디까지 진행했어요?
      notes:
        - phrase: How far along
          meaning: 얼마나 진행됐는지
          explanation: 거리가 아니라 일이 어느 단계까지 왔는지 물어요.
    - id: s-4400-04
      speaker: Jiyoon
      english: I've done all the research and written about four pages.
      korean: 자료 조사는 다 했고 네 쪽쯤 썼어요.
    - id: s-4400-05
      speaker: Professor
      english: Send me what you have, and you can take until Tuesday.
      korean: 지금까지 쓴 걸 보내 주면 화요일까지 시간을 줄게요.
    - id: s-4400-06
      speaker: Jiyoon
      english: Will you take off points for turning it in late?
      korean: 늦게 내는 걸로 감점하시나요?
      notes:
        - phrase: take off points
          meaning: 감점하다
          explanation: 감점 사유는 for 뒤에 붙여요. 학생이 주어이면 lose points라고 해요.
    - id: s-4400-07
      speaker: Professor
      english: Not this time, since you asked before the deadline.
      korean: 마감 전에 요청했으니까 이번에는 안 할게요.

- id: d-4401
  level: B1
  topic: School
  title: Will this be on the test?
  voices: { Brody: male, Professor: female }
  sentences:
    - id: s-4401-00
      speaker: Brody
      english: Is the final going to cover the whole semester or just the second half?
      korean: 기말고사 범위가 학기 전체인가요, 후반부만인가요?
      notes:
        - phrase: the final
          meaning: 기말고사
          explanation: final exam을 줄인 말이에요. 중간고사는 the midterm이라고 해요.
    - id: s-4401-01
      speaker: Professor
      english: It covers everything, so don't throw away your old notes.
      korean: 전 범위니까 예전 필기를 버리지 마세요.

- id: d-4402
  level: B1
  topic: School
  title: The missing group member
  voices: { Alana: female, Curt: male, Yosef: male-2 }
  sentences:
    - id: s-4402-00
      speaker: Alana
      english: Curt, we need to talk, because you haven't shown up to a single meeting.
      korean: 커트, 얘기 좀 하자. 너 모임에 한 번도 안 나왔잖아.
      notes:
        - phrase: shown up
          meaning: (약속 장소에) 나타난
          explanation: show up은 오기로 한 자리에 온다는 뜻이라 안 온 사람을 말할 때 자주 써요.
    - id: s-4402-01
      speaker: Yosef
      english: And you've been ignoring our messages for two weeks.
      korean: 2주째 우리 메시지도 무시하고 있고.
    - id: s-4402-02
      speaker: Curt
      english: I know, and I feel terrible about it.
      korean: 알아, 정말 미안하게 생각해.
    - id: s-4402-03
      speaker: Alana
      english: This project is worth forty percent of our grade.
      korean: 이 과제가 성적의 40퍼센트를 차지해.
      notes:
        - phrase: is worth
          meaning: (배점이) ~이다
          explanation: 물건의 가치뿐 아니라 과제나 문항의 배점에도 써요.
    - id: s-4402-04
      speaker: Alana
      english: We were about to ask the professor to take your name off.
      korean: 교수님께 네 이름을 빼 달라고 하려던 참이었어.
      notes:
        - phrase: were about to
          meaning: 막 ~하려던 참이었다
          explanation: 실행하기 직전이었지만 아직 하지는 않았다는 뜻이에요.
    - id: s-4402-05
      speaker: Curt
      english: Please don't. My hours at work changed, and now I work every evening.
      korean: 제발 그러지 마. 근무 시간이 바뀌어서 이제 저녁마다 일해.
    - id: s-4402-06
      speaker: Yosef
      english: Why didn't you just tell us that in the first place?
      korean: 왜 처음부터 그렇게 말하지 않았어?
      notes:
        - phrase: in the first place
          meaning: 애초에
          explanation: 처음에 그렇게 했으면 문제가 없었을 거라는 느낌을 줘요.
    - id: s-4402-07
      speaker: Curt
      english: The longer I waited, the harder it got to answer.
      korean: 미루면 미룰수록 답하기가 더 어려워졌어.
    - id: s-4402-08
      speaker: Alana
      english: I understand, but we still can't do your share for you.
      korean: 이해는 하지만 네 몫까지 우리가 해 줄 수는 없어.
      notes:
        - phrase: your share
          meaning: 네 몫
          explanation: 명사 share는 여럿이 나눈 일이나 비용 중 한 사람의 몫이에요.
    - id: s-4402-09
      speaker: Curt
      english: I don't expect you to. What's left to do?
      korean: 그걸 바라는 건 아니야. 남은 일이 뭐야?
    - id: s-4402-10
      speaker: Yosef
      english: Somebody has to turn two hundred survey answers into charts.
      korean: 누군가 설문 응답 200개를 도표로 만들어야 해.
    - id: s-4402-11
      speaker: Curt
      english: I can handle that, and I'll make the slides as well.
      korean: 그건 내가 할 수 있어. 발표 자료도 내가 만들게.
    - id: s-4402-12
      speaker: Alana
      english: Be realistic. When could you actually have them ready?
      korean: 현실적으로 말해. 실제로 언제까지 끝낼 수 있어?
    - id: s-4402-13
      speaker: Curt
      english: The charts by Thursday, and the slides by Sunday night.
      korean: 도표는 목요일까지, 발표 자료는 일요일 밤까지.
    - id: s-4402-14
      speaker: Yosef
      english: We could meet in the mornings from now on, if that's easier.
      korean: 그게 더 편하면 앞으로는 아침에 모여도 돼.
    - id: s-4402-15
      speaker: Curt
      english: That would help a lot, and I won't let you down again.
      korean: 그러면 정말 도움이 되지. 다시는 실망시키지 않을게.
      notes:
        - phrase: let you down
          meaning: 실망시키다
          explanation: 나를 믿고 있던 사람의 기대를 저버린다는 뜻이에요.
    - id: s-4402-16
      speaker: Alana
      english: Then we'll see you on Thursday at nine in the library.
      korean: 그럼 목요일 9시에 도서관에서 보자.

- id: d-4403
  level: B1
  topic: School
  title: Should I drop this class?
  voices: { Nikhil: male, Advisor: female }
  sentences:
    - id: s-4403-00
      speaker: Nikhil
      english: I'm thinking of dropping physics because I failed the first two quizzes.
      korean: 첫 쪽지 시험 두 개를 망쳐서 물리학 수강을 취소할까 해요.
      notes:
        - phrase: dropping
          meaning: 수강을 취소하는
          explanation: 과목 하나를 빼는 것은 drop, 학교를 중퇴하는 것은 drop out이에요.
    - id: s-4403-01
      speaker: Advisor
      english: How many credits are you taking this semester?
      korean: 이번 학기에 몇 학점 듣고 있어요?
      notes:
        - phrase: credits
          meaning: 이수 학점
          explanation: 듣는 양을 뜻하는 '학점'은 credit, A나 B 같은 '학점'은 grade예요.
    - id: s-4403-02
      speaker: Nikhil
      english: Fourteen, and physics counts for four of them.
      korean: 14학점이고 그중 4학점이 물리학이에요.
    - id: s-4403-03
      speaker: Advisor
      english: If you go below twelve, you'll lose your scholarship.
      korean: 12학점 밑으로 내려가면 장학금을 못 받게 돼요.
    - id: s-4403-04
      speaker: Nikhil
      english: I'm glad I asked. Is it too late to add something else?
      korean: 여쭤보길 잘했네요. 다른 과목을 추가하기엔 늦었나요?
    - id: s-4403-05
      speaker: Advisor
      english: There's a two-credit writing course that starts in October.
      korean: 10월에 시작하는 2학점짜리 글쓰기 과목이 있어요.
    - id: s-4403-06
      speaker: Advisor
      english: But you'll have to take physics sooner or later, since it's required.
      korean: 그래도 물리학은 필수라서 언젠가는 들어야 해요.
      notes:
        - phrase: required
          meaning: 필수인
          explanation: 필수 과목은 required course, 선택 과목은 elective라고 해요.
    - id: s-4403-07
      speaker: Nikhil
      english: Then I'll switch now and try again after I've taken more math.
      korean: 그럼 지금은 바꾸고, 수학을 더 들은 다음에 다시 도전할게요.

- id: d-4404
  level: B1
  topic: School
  title: Signing in for a friend
  voices: { Rory: male, Bethany: female }
  sentences:
    - id: s-4404-00
      speaker: Rory
      english: If the professor takes attendance, could you write my name down, too?
      korean: 교수님이 출석 확인하시면 내 이름도 적어 줄래?
      notes:
        - phrase: takes attendance
          meaning: 출석을 확인하다
          explanation: 이름을 부르든 명단을 돌리든 출석 확인에는 take를 써요.
    - id: s-4404-01
      speaker: Bethany
      english: There are only nine of us, so I'm pretty sure she'd notice.
      korean: 우리 아홉 명뿐이라 분명히 눈치채실걸.
    - id: s-4404-02
      speaker: Rory
      english: But if I miss one more class, my grade will go down.
      korean: 그런데 나 한 번만 더 빠지면 학점이 깎여.
    - id: s-4404-03
      speaker: Bethany
      english: Then you should come, because I'm not going to lie for you.
      korean: 그럼 나와야지. 난 너 때문에 거짓말은 안 할 거야.

- id: d-4405
  level: B1
  topic: School
  title: A letter of recommendation
  voices: { Taeho: male, Dr. Moss: female }
  sentences:
    - id: s-4405-00
      speaker: Taeho
      english: Would you be willing to write me a letter of recommendation?
      korean: 혹시 추천서를 써 주실 수 있을까요?
      notes:
        - phrase: Would you be willing to
          meaning: ~해 주실 의향이 있나요
          explanation: 수고가 많이 드는 부탁을 하면서 거절할 여지를 주는 말이에요.
    - id: s-4405-01
      speaker: Dr. Moss
      english: Remind me, which of my classes were you in?
      korean: 제 수업 중에 어떤 걸 들었는지 다시 말해 줄래요?
      notes:
        - phrase: Remind me
          meaning: 다시 알려 주세요
          explanation: 기억이 안 난다는 말을 직접 하지 않고 물을 수 있어요.
    - id: s-4405-02
      speaker: Taeho
      english: Marine Biology last spring. I did the project on crabs.
      korean: 지난봄 해양 생물학이요. 게에 관한 과제를 했습니다.
    - id: s-4405-03
      speaker: Dr. Moss
      english: Of course, you're the one who went to the beach every morning.
      korean: 아, 매일 아침 바닷가에 나갔던 그 학생이군요.
    - id: s-4405-04
      speaker: Dr. Moss
      english: I'd be happy to. What are you applying for?
      korean: 기꺼이 써 줄게요. 어디에 지원해요?
    - id: s-4405-05
      speaker: Taeho
      english: A summer research program, and the deadline is March first.
      korean: 여름 연구 프로그램이고 마감은 3월 1일입니다.
    - id: s-4405-06
      speaker: Dr. Moss
      english: Good, I appreciate being asked a month in advance.
      korean: 좋아요, 한 달 전에 미리 부탁해 줘서 고맙네요.
      notes:
        - phrase: in advance
          meaning: 미리
          explanation: 얼마나 미리인지 기간을 바로 앞에 붙여요.
    - id: s-4405-07
      speaker: Dr. Moss
      english: Send me your resume, and tell me why you want to go.
      spoken: Send me your rez-oo-may, and tell me why you want to go.
      korean: 이력서를 보내 주고, 왜 가고 싶은지도 알려 줘요.
    - id: s-4405-08
      speaker: Taeho
      english: I'll email you tonight and attach the crab project, too.
      korean: 오늘 밤에 메일 드리면서 게 과제도 첨부하겠습니다.

- id: d-4406
  level: B1
  topic: School
  title: Stuck at the same level
  voices: { Miyoung: female, Tutor: male }
  sentences:
    - id: s-4406-00
      speaker: Miyoung
      english: I've been studying English for years, but I'm not making any progress.
      korean: 영어를 몇 년째 공부하는데 전혀 늘지를 않아요.
      notes:
        - phrase: making any progress
          meaning: 조금이라도 나아지는
          explanation: progress는 셀 수 없는 명사라서 a를 붙이지 않고 make와 함께 써요.
    - id: s-4406-01
      speaker: Tutor
      english: What do you usually do when you study on your own?
      korean: 혼자 공부할 때는 보통 뭘 하세요?
    - id: s-4406-02
      speaker: Miyoung
      english: I memorize thirty words a day and forget them by the weekend.
      korean: 하루에 단어를 서른 개씩 외우고 주말이면 다 잊어버려요.
    - id: s-4406-03
      speaker: Miyoung
      english: When I need one, it's always on the tip of my tongue.
      korean: 막상 필요할 때는 늘 입에서 맴돌기만 해요.
      notes:
        - phrase: the tip of my tongue
          meaning: 혀끝
          explanation: on과 함께 쓰면 아는 말이 생각날 듯 말 듯하다는 뜻이에요.
    - id: s-4406-04
      speaker: Tutor
      english: You know plenty of words, but you've never said most of them.
      korean: 아는 단어는 많은데 대부분 입으로 말해 본 적이 없는 거예요.
    - id: s-4406-05
      speaker: Tutor
      english: Try learning five instead, and use each one in a true sentence.
      korean: 대신 다섯 개만 익히고, 하나씩 실제 자기 얘기로 문장을 만들어 보세요.
    - id: s-4406-06
      speaker: Miyoung
      english: Only five? That feels like I'm being lazy.
      korean: 겨우 다섯 개요? 게으름 피우는 기분인데요.
    - id: s-4406-07
      speaker: Tutor
      english: Stick with it for a month, and record yourself once a week.
      spoken: Stick with it for a month, and rekord yourself once a week.
      korean: 한 달만 꾸준히 하면서 일주일에 한 번씩 녹음해 보세요.
      notes:
        - phrase: Stick with it
          meaning: 꾸준히 계속하다
          explanation: 효과가 바로 안 보여도 그만두지 말라고 격려할 때 써요.
    - id: s-4406-08
      speaker: Miyoung
      english: All right, I'll make the first recording tonight.
      korean: 알겠어요, 오늘 밤에 첫 녹음을 할게요.

- id: d-4407
  level: B1
  topic: School
  title: Recording the lecture
  voices: { Sanghoon: male, Professor: female }
  sentences:
    - id: s-4407-00
      speaker: Sanghoon
      english: Would it be all right if I recorded your lectures?
      korean: 교수님 강의를 녹음해도 괜찮을까요?
      notes:
        - phrase: Would it be all right
          meaning: ~해도 괜찮을까요
          explanation: 뒤의 if절에 과거형을 쓰면 과거 일이 아니라 공손함을 나타내요.
    - id: s-4407-01
      speaker: Sanghoon
      english: I find it hard to listen and take notes at the same time.
      korean: 들으면서 동시에 필기하기가 어려워서요.
      notes:
        - phrase: find it hard to
          meaning: ~하기가 어렵다고 느끼다
          explanation: 여기서 find는 '찾다'가 아니라 해 보니 그렇다는 뜻이에요.
    - id: s-4407-02
      speaker: Professor
      english: That's fine with me, as long as you don't post them online.
      korean: 인터넷에 올리지만 않으면 괜찮아요.
    - id: s-4407-03
      speaker: Sanghoon
      english: I won't, and I'll delete them when the semester's over.
      korean: 안 올릴게요. 학기가 끝나면 지우겠습니다.

- id: d-4408
  level: B1
  topic: School
  title: My son doesn't want to go to school
  voices: { Mrs. Bae: female, Mr. Tate: male }
  sentences:
    - id: s-4408-00
      speaker: Mrs. Bae
      english: I asked to see you because Eugene hasn't been himself lately.
      korean: 유진이가 요즘 평소 같지 않아서 뵙자고 했어요.
      notes:
        - phrase: hasn't been himself
          meaning: 평소 같지 않았다
          explanation: 기분이나 행동이 달라져 걱정될 때 써요. 내 얘기라면 myself로 바꿔요.
    - id: s-4408-01
      speaker: Mrs. Bae
      english: He used to love school, but now he begs to stay home.
      spoken: He yoost to love school, but now he begs to stay home.
      korean: 전에는 학교를 좋아했는데 이제는 집에 있겠다고 사정해요.
    - id: s-4408-02
      speaker: Mr. Tate
      english: I've noticed he's quieter, too. Has he told you why?
      korean: 저도 말수가 줄었다고 느꼈어요. 이유를 말하던가요?
    - id: s-4408-03
      speaker: Mrs. Bae
      english: It took a while, but he says some boys are picking on him.
      korean: 한참 걸렸는데, 남자애들 몇이 자기를 괴롭힌대요.
      notes:
        - phrase: picking on
          meaning: ~를 괴롭히는
          explanation: 한 사람을 골라 반복해서 놀리거나 못살게 구는 것을 말해요.
    - id: s-4408-04
      speaker: Mrs. Bae
      english: They make fun of his lunch and hold their noses.
      korean: 도시락을 놀리면서 코를 막는대요.
      notes:
        - phrase: make fun of
          meaning: ~을 놀리다
          explanation: fun이 들어 있지만 상대를 웃음거리로 만든다는 부정적인 뜻이에요.
    - id: s-4408-05
      speaker: Mr. Tate
      english: I'm so sorry. How long has this been going on?
      korean: 정말 죄송합니다. 언제부터 그런 일이 있었나요?
    - id: s-4408-06
      speaker: Mrs. Bae
      english: About three weeks, and he's been throwing his food away.
      korean: 3주쯤 됐고, 그동안 아이가 음식을 버리고 있었어요.
    - id: s-4408-07
      speaker: Mr. Tate
      english: I'm not in the cafeteria at lunch, but that's no excuse.
      korean: 점심시간에는 제가 식당에 없지만 그건 변명이 안 되죠.
    - id: s-4408-08
      speaker: Mr. Tate
      english: I want you to know that we take this very seriously.
      korean: 저희가 이 일을 아주 심각하게 여긴다는 걸 알아주셨으면 합니다.
      notes:
        - phrase: take this very seriously
          meaning: 매우 심각하게 받아들이다
          explanation: 문제를 가볍게 넘기지 않고 조치하겠다는 뜻을 전해요.
    - id: s-4408-09
      speaker: Mrs. Bae
      english: He's afraid it'll get worse if they find out he told.
      korean: 자기가 말한 걸 그 애들이 알면 더 심해질까 봐 무서워해요.
    - id: s-4408-10
      speaker: Mr. Tate
      english: Then I'll go to the cafeteria tomorrow and see it for myself.
      korean: 그럼 내일 제가 식당에 가서 직접 보겠습니다.
      notes:
        - phrase: see it for myself
          meaning: 내 눈으로 직접 보다
          explanation: for myself는 전해 듣지 않고 직접, by myself는 혼자라는 뜻이에요.
    - id: s-4408-11
      speaker: Mr. Tate
      english: That way, nobody has to know that he told you.
      korean: 그러면 아이가 어머님께 말했다는 걸 아무도 몰라도 되니까요.
    - id: s-4408-12
      speaker: Mrs. Bae
      english: Will the other boys' parents be told?
      korean: 그 아이들 부모님께도 알리시나요?
    - id: s-4408-13
      speaker: Mr. Tate
      english: Yes, and our counselor will meet with each child separately.
      korean: 네, 그리고 상담 선생님이 아이들을 한 명씩 따로 만날 겁니다.
    - id: s-4408-14
      speaker: Mrs. Bae
      english: Maybe I should just start packing sandwiches.
      korean: 그냥 샌드위치를 싸 줘야 할까 봐요.
    - id: s-4408-15
      speaker: Mr. Tate
      english: Only if he wants them, because he hasn't done anything wrong.
      korean: 아이가 원할 때만 그러세요. 유진이는 잘못한 게 없으니까요.
    - id: s-4408-16
      speaker: Mrs. Bae
      english: Please call me on Friday and tell me how it went.
      korean: 금요일에 전화로 어떻게 됐는지 알려 주세요.

- id: d-4409
  level: B1
  topic: School
  title: A visit to the writing center
  voices: { Tutor: female, Rashid: male }
  sentences:
    - id: s-4409-00
      speaker: Rashid
      english: Could you check the grammar in my essay before I hand it in?
      korean: 에세이 내기 전에 문법 좀 봐 주실 수 있나요?
      notes:
        - phrase: hand it in
          meaning: 제출하다
          explanation: 손으로 건넨다는 데서 왔지만 온라인 제출에도 써요.
    - id: s-4409-01
      speaker: Tutor
      english: Your grammar's fine, but I can't tell what your opinion is.
      korean: 문법은 괜찮은데 본인 의견이 뭔지 모르겠어요.
      notes:
        - phrase: can't tell
          meaning: 알 수가 없다
          explanation: can과 함께 쓴 tell은 '말하다'가 아니라 '알아보다, 구별하다'일 때가 많아요.
    - id: s-4409-02
      speaker: Rashid
      english: It's in the last paragraph. I was saving it for the end.
      korean: 마지막 문단에 있어요. 끝에 쓰려고 아껴 뒀거든요.
    - id: s-4409-03
      speaker: Tutor
      english: Professors here usually expect to see it in the introduction.
      korean: 여기 교수님들은 보통 서론에서 그걸 보고 싶어 하세요.
    - id: s-4409-04
      speaker: Rashid
      english: But why would they keep reading if they already know the ending?
      korean: 그런데 결말을 이미 알면 왜 계속 읽겠어요?
    - id: s-4409-05
      speaker: Tutor
      english: To see whether you can back it up with evidence.
      korean: 근거로 뒷받침할 수 있는지 보려고요.
      notes:
        - phrase: back it up
          meaning: 뒷받침하다
          explanation: 파일 백업뿐 아니라 주장에 근거를 댄다는 뜻으로도 써요.
    - id: s-4409-06
      speaker: Rashid
      english: Does that mean I have to rewrite the whole thing?
      korean: 그럼 전체를 다시 써야 한다는 건가요?
    - id: s-4409-07
      speaker: Tutor
      english: No, let's move this sentence to the top and go from there.
      korean: 아니요, 이 문장을 맨 위로 옮기고 거기서부터 고쳐 봐요.

- id: d-4410
  level: B1
  topic: School
  title: Accepted to nursing school
  voices: { Marisa: female, Dad: male }
  sentences:
    - id: s-4410-00
      speaker: Marisa
      english: The email from the nursing school is here, but I can't bring myself to open it.
      korean: 간호대에서 메일이 왔는데 차마 못 열겠어요.
      notes:
        - phrase: can't bring myself to
          meaning: 차마 ~하지 못하다
          explanation: 능력이 없어서가 아니라 마음이 내키지 않거나 두려워서 못 할 때 써요.
    - id: s-4410-01
      speaker: Dad
      english: Whatever it says, we'll figure out the next step together.
      korean: 뭐라고 쓰여 있든 다음 일은 같이 생각해 보면 돼.
    - id: s-4410-02
      speaker: Marisa
      english: Okay, here goes. Dad, I got in!
      korean: 좋아요, 열어요. 아빠, 저 합격했어요!
      notes:
        - phrase: got in
          meaning: 합격했다
          explanation: 학교 합격은 pass보다 get in으로 말해요. 학교 이름을 붙일 때는 get into예요.
    - id: s-4410-03
      speaker: Dad
      english: I knew you would! Go call your grandmother.
      korean: 그럴 줄 알았다! 어서 할머니께 전화드려.

- id: d-4411
  level: B1
  topic: School
  title: Switching majors
  voices: { Dexter: male, Mom: female }
  sentences:
    - id: s-4411-00
      speaker: Dexter
      english: Mom, I've decided to switch my major from business to education.
      korean: 엄마, 저 전공을 경영학에서 교육학으로 바꾸기로 했어요.
      notes:
        - phrase: switch my major
          meaning: 전과하다
          explanation: 미국 대학에서는 흔한 일이에요. change my major라고도 해요.
    - id: s-4411-01
      speaker: Mom
      english: After two years? Where is this coming from?
      korean: 2년이나 다니고? 갑자기 왜 그런 생각을 했어?
    - id: s-4411-02
      speaker: Dexter
      english: I've been tutoring kids on Saturdays, and I look forward to it all week.
      korean: 토요일마다 아이들을 가르치는데 일주일 내내 그 시간이 기다려져요.
      notes:
        - phrase: look forward to
          meaning: ~을 고대하다
          explanation: 즐거운 마음으로 기다린다는 뜻이에요. to 뒤에는 명사나 -ing형이 와요.
    - id: s-4411-03
      speaker: Mom
      english: You know that teachers don't make much money, don't you?
      korean: 교사가 돈을 많이 못 버는 건 알지?
    - id: s-4411-04
      speaker: Dexter
      english: I do, but I can't picture myself in an office for thirty years.
      korean: 알아요. 그래도 30년 동안 사무실에 있는 제 모습은 상상이 안 돼요.
      notes:
        - phrase: picture myself
          meaning: 내 모습을 그려 보다
          explanation: picture를 동사로 쓰면 머릿속에 장면을 떠올린다는 뜻이에요.
    - id: s-4411-05
      speaker: Mom
      english: Will you still be able to graduate on time?
      spoken: Will you still be able to gradjuate on time?
      korean: 그래도 제때 졸업할 수는 있니?
    - id: s-4411-06
      speaker: Dexter
      english: I'll need one extra semester, which I'm planning to pay for myself.
      korean: 한 학기가 더 필요한데 그 학비는 제가 낼 생각이에요.
    - id: s-4411-07
      speaker: Mom
      english: I need some time to get used to the idea.
      spoken: I need some time to get yoost to the idea.
      korean: 엄마는 받아들일 시간이 좀 필요하구나.
    - id: s-4411-08
      speaker: Mom
      english: Come home this weekend, and show us your plan.
      korean: 이번 주말에 집에 와서 계획을 보여 주렴.

- id: d-4412
  level: B1
  topic: School
  title: Our lab results look wrong
  voices: { Keisha: female, Anders: male }
  sentences:
    - id: s-4412-00
      speaker: Keisha
      english: Our result is twice as high as everyone else's.
      korean: 우리 결과가 다른 조보다 두 배나 높아.
    - id: s-4412-01
      speaker: Anders
      english: We must have added the salt twice without noticing.
      korean: 모르고 소금을 두 번 넣었나 봐.
      notes:
        - phrase: must have added
          meaning: 넣은 게 틀림없다
          explanation: must have와 과거분사는 의무가 아니라 지난 일에 대한 강한 추측이에요.
    - id: s-4412-02
      speaker: Keisha
      english: There's not enough time to start from scratch.
      korean: 처음부터 다시 하기엔 시간이 모자라.
      notes:
        - phrase: from scratch
          meaning: 맨 처음부터
          explanation: 해 놓은 것 없이 아무것도 없는 상태에서 시작한다는 뜻이에요.
    - id: s-4412-03
      speaker: Anders
      english: We know what the answer should be, so why not write that?
      korean: 답이 얼마여야 하는지 아니까 그냥 그걸 쓰면 안 돼?
    - id: s-4412-04
      speaker: Keisha
      english: I'm not making up data just to get a better grade.
      korean: 점수 좀 잘 받자고 데이터를 지어내진 않을 거야.
      notes:
        - phrase: making up
          meaning: 지어내는
          explanation: 숫자, 핑계, 이야기를 사실처럼 꾸며 낼 때 써요.
    - id: s-4412-05
      speaker: Keisha
      english: Besides, most of the points are for explaining what happened.
      korean: 게다가 점수 대부분은 무슨 일이 있었는지 설명하는 데 걸려 있어.
    - id: s-4412-06
      speaker: Anders
      english: So if we show where we went wrong, we might be okay?
      korean: 그럼 어디서 잘못됐는지 보여 주면 괜찮을 수도 있겠네?
    - id: s-4412-07
      speaker: Keisha
      english: I think so. You clean the equipment, and I'll start writing.
      korean: 그럴 것 같아. 넌 실험 기구를 씻어, 난 쓰기 시작할게.

- id: d-4413
  level: B1
  topic: School
  title: Two exams at the same time
  voices: { Paolo: male, Dr. Singh: female }
  sentences:
    - id: s-4413-00
      speaker: Paolo
      english: I just realized that your exam is at the same time as my chemistry final.
      korean: 교수님 시험이 화학 기말고사와 같은 시간이라는 걸 방금 알았습니다.
    - id: s-4413-01
      speaker: Dr. Singh
      english: You're the third person today, so I'm offering a makeup exam.
      korean: 오늘만 세 번째 학생이네요. 그래서 추가 시험을 열려고요.
      notes:
        - phrase: a makeup exam
          meaning: 추가 시험
          explanation: 화장과는 상관없이 못 본 시험을 나중에 보는 거예요. 보강은 makeup class예요.
    - id: s-4413-02
      speaker: Paolo
      english: Is there anything I need to do to sign up?
      korean: 신청하려면 해야 할 게 있나요?
    - id: s-4413-03
      speaker: Dr. Singh
      english: Just email me your schedule and come on Friday at ten.
      korean: 시간표만 메일로 보내고 금요일 10시에 오세요.

- id: d-4414
  level: B1
  topic: School
  title: Going back to school at forty-five
  voices: { Loretta: female, Vic: male }
  sentences:
    - id: s-4414-00
      speaker: Vic
      english: So how was your first day as a college student?
      korean: 그래, 대학생으로 보낸 첫날은 어땠어?
    - id: s-4414-01
      speaker: Loretta
      english: When I walked in, everyone got quiet because they thought I was the professor.
      korean: 내가 들어가니까 교수인 줄 알고 다들 조용해지더라.
    - id: s-4414-02
      speaker: Loretta
      english: I'm old enough to be their mother, and I felt so out of place.
      korean: 걔들 엄마뻘이라 내가 있을 자리가 아닌 것 같았어.
      notes:
        - phrase: out of place
          meaning: 겉도는, 어울리지 않는
          explanation: 주변과 달라서 어색한 느낌을 feel이나 look과 함께 말해요.
    - id: s-4414-03
      speaker: Vic
      english: You've wanted this degree for twenty years. Did it get any better?
      korean: 20년 동안 원하던 학위잖아. 나중엔 좀 나아졌어?
    - id: s-4414-04
      speaker: Loretta
      english: A little, when we started discussing how small businesses fail.
      korean: 조금. 작은 가게가 어떻게 망하는지 토론하기 시작하면서.
    - id: s-4414-05
      speaker: Loretta
      english: I was the only one who could speak from experience.
      korean: 경험을 바탕으로 말할 수 있는 사람이 나뿐이었거든.
      notes:
        - phrase: speak from experience
          meaning: 경험에서 우러나 말하다
          explanation: 책이 아니라 직접 겪어서 안다는 점을 내세울 때 써요.
    - id: s-4414-06
      speaker: Vic
      english: I bet they'll all want you in their study group.
      korean: 분명히 다들 자기 스터디에 들어오라고 할걸.
      notes:
        - phrase: I bet
          meaning: 분명 ~일 거야
          explanation: 실제로 내기하자는 게 아니라 확신을 나타내는 구어 표현이에요.
    - id: s-4414-07
      speaker: Loretta
      english: Two of them have already asked, so I'll be home late on Thursday.
      korean: 벌써 두 명이 물어봤어. 그래서 목요일엔 집에 늦게 올 거야.

- id: d-4415
  level: B1
  topic: School
  title: A roommate who studies at night
  voices: { Garrett: male, Assistant: female }
  sentences:
    - id: s-4415-00
      speaker: Garrett
      english: I'd like to change dorm rooms because I'm not getting any sleep.
      korean: 잠을 통 못 자서 기숙사 방을 바꾸고 싶어요.
    - id: s-4415-01
      speaker: Assistant
      english: Don't you and your roommate get along?
      korean: 룸메이트랑 사이가 안 좋아요?
      notes:
        - phrase: get along
          meaning: 사이좋게 지내다
          explanation: 두 사람을 주어로 쓰거나, 뒤에 with와 상대를 붙여요.
    - id: s-4415-02
      speaker: Garrett
      english: He's a great guy, but he's a night owl and I have early classes.
      korean: 좋은 친구인데, 걔는 올빼미형이고 저는 아침 수업이 있어요.
      notes:
        - phrase: night owl
          meaning: 밤늦게 활동하는 사람
          explanation: 반대로 아침형 인간은 morning person이나 early bird라고 해요.
    - id: s-4415-03
      speaker: Garrett
      english: He keeps the light on until three almost every night.
      korean: 거의 매일 새벽 3시까지 불을 켜 놔요.
    - id: s-4415-04
      speaker: Assistant
      english: What did he say when you talked to him about it?
      korean: 그 얘기를 했더니 뭐라고 하던가요?
    - id: s-4415-05
      speaker: Garrett
      english: I haven't, actually, because I didn't want to make things uncomfortable.
      korean: 사실 안 했어요. 사이가 불편해지는 게 싫어서요.
    - id: s-4415-06
      speaker: Assistant
      english: I can't move you until you've tried that first.
      korean: 그것부터 해 보기 전에는 방을 옮겨 줄 수 없어요.
    - id: s-4415-07
      speaker: Assistant
      english: He may not know that the study lounge is open all night.
      korean: 열람실이 밤새 열려 있다는 걸 모를 수도 있고요.
    - id: s-4415-08
      speaker: Garrett
      english: Okay, I'll mention it at dinner and let you know.
      korean: 알겠어요, 저녁 먹으면서 얘기해 보고 말씀드릴게요.

- id: d-4416
  level: B1
  topic: School
  title: Putting off the essay
  voices: { Shelby: female, Ivan: male }
  sentences:
    - id: s-4416-00
      speaker: Shelby
      english: Why are you cleaning the oven? Isn't your essay due tomorrow?
      korean: 왜 오븐을 닦고 있어? 에세이 내일까지 아니야?
    - id: s-4416-01
      speaker: Ivan
      english: I keep putting it off because I can't think of a first sentence.
      korean: 첫 문장이 생각 안 나서 자꾸 미루고 있어.
      notes:
        - phrase: putting it off
          meaning: 미루는
          explanation: 하기 싫어서 뒤로 미룰 때 postpone보다 흔히 써요.
    - id: s-4416-02
      speaker: Shelby
      english: Then start with the second one, and go back to it later.
      korean: 그럼 두 번째 문장부터 쓰고 첫 문장은 나중에 써.
    - id: s-4416-03
      speaker: Ivan
      english: That might actually work. I'll try it as soon as I finish the fridge.
      korean: 그거 정말 통할지도 모르겠다. 냉장고만 닦고 바로 해 볼게.

- id: d-4417
  level: B1
  topic: School
  title: Asking about a scholarship
  voices: { Yesenia: female, Officer: male }
  sentences:
    - id: s-4417-00
      speaker: Yesenia
      english: My mother lost her job, and I'm not sure I can pay next semester's tuition.
      korean: 어머니가 실직하셔서 다음 학기 등록금을 낼 수 있을지 모르겠어요.
      notes:
        - phrase: tuition
          meaning: 등록금
          explanation: 미국에서는 보통 수업료만 가리키고, 기숙사비와 식비는 room and board라고 따로 불러요.
    - id: s-4417-01
      speaker: Officer
      english: I'm glad you came in early, because that gives us more options.
      korean: 일찍 와 줘서 다행이에요. 그만큼 방법이 많거든요.
    - id: s-4417-02
      speaker: Yesenia
      english: I was thinking I might have to take a semester off.
      korean: 한 학기 휴학해야 할지도 모른다고 생각하고 있었어요.
      notes:
        - phrase: take a semester off
          meaning: 한 학기 휴학하다
          explanation: 서류상으로는 leave of absence지만 대화에서는 주로 이렇게 말해요.
    - id: s-4417-03
      speaker: Officer
      english: Let's not decide that yet. How much are you short?
      korean: 그건 아직 정하지 맙시다. 얼마나 모자라요?
    - id: s-4417-04
      speaker: Yesenia
      english: About three thousand dollars, even with my weekend job.
      korean: 주말 아르바이트를 해도 3천 달러쯤 모자라요.
    - id: s-4417-05
      speaker: Officer
      english: When a family's income changes, we can review your financial aid.
      korean: 가정 소득이 달라지면 학자금 지원을 다시 심사할 수 있어요.
      notes:
        - phrase: financial aid
          meaning: 학자금 지원
          explanation: 장학금, 보조금, 대출, 교내 근로를 모두 아우르는 말이에요.
    - id: s-4417-06
      speaker: Yesenia
      english: Would that be a loan? I'd rather not borrow any more.
      korean: 그게 대출인가요? 더는 빌리고 싶지 않아서요.
    - id: s-4417-07
      speaker: Officer
      english: Part of it could be a grant, which you don't have to pay back.
      korean: 일부는 보조금이 될 수도 있는데, 그건 안 갚아도 돼요.
    - id: s-4417-08
      speaker: Officer
      english: And what are your grades like, if you don't mind my asking?
      korean: 그리고 실례가 안 된다면 성적은 어떤가요?
    - id: s-4417-09
      speaker: Yesenia
      english: I've gotten straight A's except for one B in statistics.
      korean: 통계학 B 하나만 빼고 전부 A를 받았어요.
      notes:
        - phrase: straight A's
          meaning: 전 과목 A
          explanation: 여기서 straight는 중간에 다른 성적이 끼지 않고 이어진다는 뜻이에요.
    - id: s-4417-10
      speaker: Officer
      english: Then you'd qualify for the engineering department's scholarship.
      korean: 그럼 공학부 장학금 자격이 되겠네요.
      notes:
        - phrase: qualify for
          meaning: ~의 자격이 되다
          explanation: 정해진 조건을 충족해서 혜택을 받거나 지원할 수 있다는 뜻이에요.
    - id: s-4417-11
      speaker: Yesenia
      english: I saw the poster, but I assumed hundreds of people would apply.
      korean: 포스터는 봤는데 수백 명이 지원할 거라고 생각했어요.
    - id: s-4417-12
      speaker: Officer
      english: Everyone assumes that, so last year only eleven did.
      korean: 다들 그렇게 생각해서 작년엔 열한 명만 지원했어요.
    - id: s-4417-13
      speaker: Yesenia
      english: Then it's definitely worth a try. What do I need?
      korean: 그럼 꼭 해 볼 만하네요. 뭐가 필요한가요?
      notes:
        - phrase: worth a try
          meaning: 해 볼 만한
          explanation: 결과는 몰라도 시도할 가치는 있다고 할 때 써요.
    - id: s-4417-14
      speaker: Officer
      english: A one-page essay and a letter from your mother's old employer.
      korean: 한 쪽짜리 에세이와 어머니의 전 직장에서 받은 확인서요.
    - id: s-4417-15
      speaker: Yesenia
      english: I should be able to get both by Wednesday.
      korean: 수요일까지는 둘 다 준비할 수 있을 거예요.
    - id: s-4417-16
      speaker: Officer
      english: Bring them straight to me, and register for your classes as usual.
      korean: 저한테 바로 가져오고, 수강 신청은 평소대로 하세요.

- id: d-4418
  level: B1
  topic: School
  title: Course registration at seven
  voices: { Hyerin: female, Colby: male }
  sentences:
    - id: s-4418-00
      speaker: Hyerin
      english: The website froze right at seven, and now all my classes are full.
      korean: 7시 정각에 사이트가 멈추더니 내가 들을 수업이 다 찼어.
      notes:
        - phrase: froze
          meaning: (화면이) 멈췄다
          explanation: freeze의 과거형으로, 컴퓨터나 앱이 먹통이 됐을 때 써요.
    - id: s-4418-01
      speaker: Colby
      english: Didn't you have a backup plan?
      korean: 예비 시간표는 안 짜 놨어?
    - id: s-4418-02
      speaker: Hyerin
      english: I did, but those classes were gone in thirty seconds, too.
      korean: 짜 놨는데 그 수업들도 30초 만에 없어졌어.
    - id: s-4418-03
      speaker: Hyerin
      english: If I don't get into accounting, I can't graduate this spring.
      spoken: If I don't get into accounting, I can't gradjuate this spring.
      korean: 회계학을 못 들으면 이번 봄에 졸업을 못 해.
    - id: s-4418-04
      speaker: Colby
      english: Professors can sometimes add a seat for seniors.
      korean: 4학년한테는 교수님이 자리를 늘려 주시기도 해.
      notes:
        - phrase: seniors
          meaning: 4학년생
          explanation: 미국 학교에서 senior는 '선배'가 아니라 졸업 학년 학생을 뜻해요.
    - id: s-4418-05
      speaker: Hyerin
      english: Should I email her or go and ask in person?
      korean: 메일을 드릴까, 직접 찾아가서 여쭤볼까?
      notes:
        - phrase: in person
          meaning: 직접 만나서
          explanation: 전화나 메일이 아니라 얼굴을 보고 한다는 뜻이에요.
    - id: s-4418-06
      speaker: Colby
      english: Do both, and go to the first class even if you haven't heard back.
      korean: 둘 다 해. 그리고 답이 없어도 첫 수업에는 들어가.
    - id: s-4418-07
      speaker: Hyerin
      english: Okay, I'll write to her before anyone else does.
      korean: 알았어, 다른 사람들보다 먼저 메일을 드려야겠다.

- id: d-4419
  level: B1
  topic: School
  title: Ordering a transcript
  voices: { Graduate: male, Clerk: female }
  sentences:
    - id: s-4419-00
      speaker: Graduate
      english: I graduated ten years ago, and I need a copy of my transcript.
      korean: 10년 전에 졸업했는데 성적 증명서가 한 부 필요해요.
      notes:
        - phrase: transcript
          meaning: 성적 증명서
          explanation: 들은 과목과 성적이 모두 적힌 공식 기록이에요. 졸업장은 diploma예요.
    - id: s-4419-01
      speaker: Clerk
      english: Does it have to be official, or is it just for your own records?
      korean: 공식 증명서여야 하나요, 아니면 그냥 보관용인가요?
    - id: s-4419-02
      speaker: Graduate
      english: It's for a graduate school, so I assume it has to be official.
      korean: 대학원에 낼 거라서 공식이어야 할 것 같아요.
    - id: s-4419-03
      speaker: Clerk
      english: Then we'll send it to them directly, which takes about three days.
      korean: 그럼 저희가 그쪽으로 바로 보내 드릴게요. 사흘쯤 걸립니다.

- id: d-4420
  level: B1
  topic: School
  title: Speaking up in a seminar
  voices: { Professor: male, Dain: female }
  sentences:
    - id: s-4420-00
      speaker: Professor
      english: Your papers are excellent, but participation is twenty percent of the grade.
      korean: 리포트는 훌륭한데, 수업 참여가 성적의 20퍼센트예요.
      notes:
        - phrase: participation
          meaning: 수업 참여
          explanation: 미국 수업에서는 보통 출석과 별개로 질문과 발언을 평가해요.
    - id: s-4420-01
      speaker: Dain
      english: But I've never missed a class, and I always listen carefully.
      korean: 하지만 결석한 적도 없고 늘 열심히 듣는데요.
    - id: s-4420-02
      speaker: Professor
      english: I know, but here it means sharing your ideas out loud.
      korean: 알아요. 그런데 여기서는 생각을 말로 나누는 걸 뜻해요.
    - id: s-4420-03
      speaker: Dain
      english: Everyone talks so fast that I never know when to jump in.
      korean: 다들 말이 너무 빨라서 언제 끼어들어야 할지 모르겠어요.
      notes:
        - phrase: jump in
          meaning: 대화에 뛰어들다
          explanation: interrupt와 달리 무례한 느낌 없이 대화에 참여한다는 뜻이에요.
    - id: s-4420-04
      speaker: Dain
      english: I was also taught that it's rude to disagree with a teacher.
      korean: 선생님께 반대 의견을 내는 건 무례하다고 배우기도 했고요.
    - id: s-4420-05
      speaker: Professor
      english: To me, it's a sign that you've really done the reading.
      korean: 저한테는 그게 자료를 제대로 읽었다는 증거예요.
    - id: s-4420-06
      speaker: Professor
      english: Would it be easier if I called on you first on Monday?
      korean: 월요일에 제가 제일 먼저 지목하면 좀 더 편할까요?
      notes:
        - phrase: called on
          meaning: (발표자로) 지목했다
          explanation: 수업에서 call on은 전화가 아니라 말할 학생을 고른다는 뜻이에요.
    - id: s-4420-07
      speaker: Dain
      english: Yes, because then I can prepare what I want to say.
      korean: 네, 그러면 하고 싶은 말을 준비할 수 있으니까요.

- id: d-4421
  level: B1
  topic: School
  title: A call from the principal
  voices: { Principal: female, Mr. Ruiz: male }
  sentences:
    - id: s-4421-00
      speaker: Principal
      english: Mr. Ruiz, your daughter's fine, but there was a problem at school today.
      korean: 소피아 아버님, 따님은 무사한데 오늘 학교에서 문제가 좀 있었어요.
    - id: s-4421-01
      speaker: Mr. Ruiz
      english: That doesn't sound like Sofia. What did she do?
      korean: 소피아답지 않네요. 무슨 일을 했나요?
      notes:
        - phrase: doesn't sound like
          meaning: ~답지 않다
          explanation: 전해 들은 행동이 그 사람의 평소 모습과 다를 때 써요.
    - id: s-4421-02
      speaker: Principal
      english: She got caught selling homework answers for a dollar each.
      korean: 숙제 답을 1달러씩 받고 팔다가 걸렸어요.
      notes:
        - phrase: got caught
          meaning: 들켰다
          explanation: 뒤에 -ing형을 붙여 무엇을 하다 걸렸는지 말해요.
    - id: s-4421-03
      speaker: Mr. Ruiz
      english: So that's how she paid for her new headphones.
      korean: 새 헤드폰을 그 돈으로 산 거였군요.
    - id: s-4421-04
      speaker: Principal
      english: She'll have to return the money and go to detention for a week.
      korean: 돈을 돌려주고 일주일 동안 방과 후에 남아야 합니다.
      notes:
        - phrase: detention
          meaning: 방과 후에 남는 벌
          explanation: 미국 학교의 흔한 벌로, 정해진 교실에 조용히 앉아 있어야 해요.
    - id: s-4421-05
      speaker: Mr. Ruiz
      english: That seems fair, and we'll have a serious talk at home.
      korean: 당연한 조치네요. 집에서도 단단히 얘기하겠습니다.
    - id: s-4421-06
      speaker: Principal
      english: Her answers were all correct, so I'd also like her to try tutoring.
      korean: 답은 전부 맞았더라고요. 그래서 친구들 공부를 도와주게 해 보고 싶어요.
    - id: s-4421-07
      speaker: Mr. Ruiz
      english: I'll suggest it, but I'd better explain that it's unpaid.
      korean: 권해 볼게요. 무보수라는 건 미리 설명해야겠네요.

- id: d-4422
  level: B1
  topic: School
  title: Taking a class just for fun
  voices: { Retiree: male, Professor: female }
  sentences:
    - id: s-4422-00
      speaker: Retiree
      english: I'm retired, and I was hoping to audit your art history course.
      korean: 은퇴한 사람인데 교수님의 미술사 강의를 청강하고 싶어서요.
      notes:
        - phrase: audit
          meaning: 청강하다
          explanation: 학점을 받지 않고 수업만 듣는 거예요. 회사에서는 '회계 감사'라는 뜻으로 쓰여요.
    - id: s-4422-01
      speaker: Professor
      english: You're welcome to, as long as there's an empty seat.
      korean: 빈자리만 있으면 얼마든지 들으셔도 됩니다.
      notes:
        - phrase: You're welcome to
          meaning: 얼마든지 ~하셔도 돼요
          explanation: 감사에 대한 대답이 아니라 기꺼이 허락하는 말이에요.
    - id: s-4422-02
      speaker: Retiree
      english: Would I be expected to take the exams like everyone else?
      korean: 다른 학생들처럼 시험도 봐야 하나요?
    - id: s-4422-03
      speaker: Professor
      english: No, but you'll get more out of it if you do the reading.
      korean: 아니요, 그래도 자료를 읽어 오시면 얻는 게 더 많을 거예요.

- id: d-4423
  level: B1
  topic: School
  title: A student teacher's first lesson
  voices: { Mr. Abbott: male, Carly: female }
  sentences:
    - id: s-4423-00
      speaker: Carly
      english: That was a disaster. I only got through half of my lesson plan.
      korean: 완전히 망쳤어요. 수업 계획의 절반밖에 못 나갔어요.
      notes:
        - phrase: got through
          meaning: (분량을) 끝냈다
          explanation: 정해진 양을 차례로 해 나가 마친다는 뜻이라 수업 진도에 잘 맞아요.
    - id: s-4423-01
      speaker: Mr. Abbott
      english: For a first lesson, it was better than you think.
      korean: 첫 수업치고는 본인 생각보다 괜찮았어요.
    - id: s-4423-02
      speaker: Carly
      english: But nobody answered any of the questions I asked.
      korean: 하지만 제 질문에 아무도 대답을 안 했잖아요.
    - id: s-4423-03
      speaker: Mr. Abbott
      english: You waited about one second, and then you answered them yourself.
      korean: 1초쯤 기다리고는 선생님이 직접 답해 버렸거든요.
    - id: s-4423-04
      speaker: Carly
      english: I can't stand the silence, because it feels like forever.
      korean: 침묵을 못 견디겠어요. 끝이 없는 것처럼 느껴져서요.
      notes:
        - phrase: can't stand
          meaning: 못 견디다
          explanation: 여기서 stand는 '서다'가 아니라 '참다'예요. 주로 부정문에 써요.
    - id: s-4423-05
      speaker: Mr. Abbott
      english: That silence is the sound of twenty-five kids thinking.
      korean: 그 침묵이 아이들 스물다섯 명이 생각하는 소리예요.
    - id: s-4423-06
      speaker: Mr. Abbott
      english: Count to seven in your head, and you'll soon get the hang of it.
      korean: 속으로 일곱까지 세 봐요. 금방 감이 올 거예요.
      notes:
        - phrase: get the hang of it
          meaning: 요령을 터득하다
          explanation: 설명보다는 여러 번 해 보면서 감을 잡는 것을 말해요.
    - id: s-4423-07
      speaker: Carly
      english: I'll try it with the next class after lunch.
      korean: 점심 먹고 다음 반에서 해 볼게요.

- id: d-4424
  level: B1
  topic: School
  title: Failing the exam by two points
  voices: { Otis: male, Juhee: female }
  sentences:
    - id: s-4424-00
      speaker: Otis
      english: I failed the electrician's exam again, and this time by only two points.
      korean: 전기 기사 시험에 또 떨어졌어. 이번엔 겨우 2점 차이로.
      notes:
        - phrase: by only two points
          meaning: 겨우 2점 차로
          explanation: 점수나 시간의 차이는 by로 나타내요.
    - id: s-4424-01
      speaker: Juhee
      english: Oh, that's so frustrating, especially after all those night classes.
      korean: 아, 정말 속상하겠다. 야간 수업까지 그렇게 다녔는데.
    - id: s-4424-02
      speaker: Otis
      english: I knew the material, but I ran out of time near the end.
      korean: 내용은 알았는데 막판에 시간이 모자랐어.
      notes:
        - phrase: the material
          meaning: 배운 내용
          explanation: 공부 얘기에서는 '재료'가 아니라 수업이나 시험에서 다루는 내용이에요.
    - id: s-4424-03
      speaker: Juhee
      english: How many questions did you leave blank?
      korean: 몇 문제나 비워 뒀어?
    - id: s-4424-04
      speaker: Otis
      english: Twelve, because I spent forever on one hard problem.
      korean: 열두 개. 어려운 문제 하나에 한참을 썼거든.
    - id: s-4424-05
      speaker: Juhee
      english: Then you don't need to study more. You need to practice skipping.
      korean: 그럼 공부를 더 할 게 아니네. 건너뛰는 연습을 해야지.
    - id: s-4424-06
      speaker: Otis
      english: I can retake it in six weeks, if I can face it.
      korean: 6주 뒤에 다시 볼 수는 있어. 엄두만 난다면.
      notes:
        - phrase: retake
          meaning: 다시 치르다
          explanation: 시험을 다시 볼 때도, 과목을 재수강할 때도 써요.
    - id: s-4424-07
      speaker: Juhee
      english: Sign up today, and I'll time your practice tests on Sundays.
      korean: 오늘 접수해. 일요일마다 모의고사 시간은 내가 재 줄게.

- id: d-4425
  level: B1
  topic: School
  title: A semester in another country
  voices: { Advisor: male, Noelle: female }
  sentences:
    - id: s-4425-00
      speaker: Noelle
      english: I'm torn between studying in Madrid and studying in Dublin.
      korean: 마드리드에서 공부할지 더블린에서 공부할지 고민이에요.
      notes:
        - phrase: torn between
          meaning: 둘 사이에서 갈등하는
          explanation: 양쪽 다 끌려서 하나를 못 정할 때 써요. torn은 tear(찢다)의 과거분사예요.
    - id: s-4425-01
      speaker: Advisor
      english: What are you hoping to get out of the semester?
      korean: 그 학기에 뭘 얻고 싶어요?
    - id: s-4425-02
      speaker: Noelle
      english: I'd love to become fluent in Spanish, but I'm scared of failing.
      korean: 스페인어를 유창하게 하고 싶은데 낙제할까 봐 겁나요.
    - id: s-4425-03
      speaker: Advisor
      english: The credits transfer, but the grades won't affect your average.
      korean: 학점은 인정되지만 성적은 평점에 반영되지 않아요.
      notes:
        - phrase: transfer
          meaning: (학점이) 인정되다
          explanation: 다른 학교에서 딴 학점이 우리 학교로 넘어온다는 뜻이에요.
    - id: s-4425-04
      speaker: Noelle
      english: So all I have to do is pass the classes?
      korean: 그럼 수업을 통과하기만 하면 되는 거예요?
    - id: s-4425-05
      speaker: Advisor
      english: That's right, and most students feel comfortable after the first month.
      korean: 맞아요. 그리고 대부분 첫 달만 지나면 편해져요.
    - id: s-4425-06
      speaker: Advisor
      english: I'd also recommend staying with a host family instead of in a dorm.
      korean: 기숙사 대신 현지 가정에서 지내는 것도 추천해요.
      notes:
        - phrase: host family
          meaning: 홈스테이 가정
          explanation: "'홈스테이하다'는 보통 stay with a host family라고 말해요."
    - id: s-4425-07
      speaker: Noelle
      english: In that case, please put me down for Madrid.
      korean: 그렇다면 마드리드로 신청해 주세요.

- id: d-4426
  level: B1
  topic: School
  title: The essay that wasn't saved
  voices: { Fiona: female, Technician: male }
  sentences:
    - id: s-4426-00
      speaker: Fiona
      english: My laptop died, and my only copy of a twenty-page paper is on it.
      korean: 노트북이 꺼져 버렸는데 20쪽짜리 리포트가 거기에만 있어요.
      notes:
        - phrase: died
          meaning: (기기가) 나갔다
          explanation: 배터리가 다 됐을 때도, 아예 고장 났을 때도 써요.
    - id: s-4426-01
      speaker: Technician
      english: If you used your school account, it may have been saved automatically.
      korean: 학교 계정을 쓰셨다면 자동으로 저장됐을 수도 있어요.
    - id: s-4426-02
      speaker: Fiona
      english: There it is! It's only missing the last paragraph.
      korean: 여기 있어요! 마지막 문단만 빠져 있네요.
    - id: s-4426-03
      speaker: Technician
      english: You can borrow one of our laptops until you've finished it.
      korean: 다 쓰실 때까지 저희 노트북을 빌려 가셔도 돼요.

- id: d-4427
  level: B1
  topic: School
  title: Too many after-school lessons
  voices: { Grace: female, Philip: male }
  sentences:
    - id: s-4427-00
      speaker: Grace
      english: Sunwoo fell asleep at the dinner table again tonight.
      korean: 선우가 오늘도 저녁 먹다가 식탁에서 잠들었어.
    - id: s-4427-01
      speaker: Philip
      english: Between math, coding, and swimming, he doesn't have a free afternoon.
      korean: 수학에 코딩에 수영까지, 비는 오후가 하루도 없잖아.
    - id: s-4427-02
      speaker: Grace
      english: I know, but I worry that he'll fall behind the other kids.
      korean: 알아, 그런데 다른 애들한테 뒤처질까 봐 걱정돼.
    - id: s-4427-03
      speaker: Philip
      english: He's only nine, and I think we're pushing him too hard.
      korean: 겨우 아홉 살인데 우리가 너무 몰아붙이는 것 같아.
      notes:
        - phrase: pushing him too hard
          meaning: 너무 몰아붙이는
          explanation: push는 몸을 미는 것뿐 아니라 더 하라고 압박한다는 뜻으로도 써요.
    - id: s-4427-04
      speaker: Grace
      english: His teacher did say that he has trouble paying attention lately.
      korean: 선생님도 요즘 애가 집중을 잘 못 한다고 하시긴 했어.
      notes:
        - phrase: did say
          meaning: 말하긴 했다
          explanation: 동사 앞의 did는 그 사실을 인정하거나 강조해요. did에 힘을 주어 말해요.
    - id: s-4427-05
      speaker: Philip
      english: Why don't we cut back to two days a week for now?
      korean: 당분간 일주일에 이틀로 줄이는 게 어때?
      notes:
        - phrase: cut back
          meaning: 줄이다
          explanation: 완전히 끊지 않고 양만 줄이는 거예요. 줄인 결과는 to 뒤에 말해요.
    - id: s-4427-06
      speaker: Grace
      english: All right, but let's let him choose which one to keep.
      korean: 좋아, 대신 뭘 계속할지는 애가 고르게 하자.
    - id: s-4427-07
      speaker: Philip
      english: We can ask him at breakfast, once he's had some sleep.
      korean: 좀 자고 나면 아침 먹을 때 물어보자.

- id: d-4428
  level: B1
  topic: School
  title: Explaining it to a classmate
  voices: { Wilson: male, Asha: female }
  sentences:
    - id: s-4428-00
      speaker: Wilson
      english: I've read this chapter three times, and it still doesn't make sense.
      korean: 이 단원을 세 번 읽었는데 아직도 이해가 안 돼.
      notes:
        - phrase: make sense
          meaning: 이해가 되다
          explanation: 사람이 아니라 내용이 주어예요. I don't make sense는 내 말이 앞뒤가 안 맞는다는 뜻이에요.
    - id: s-4428-01
      speaker: Asha
      english: Close the book, and try explaining it to me in your own words.
      spoken: Cloze the book, and try explaining it to me in your own words.
      korean: 책 덮고 네가 이해한 대로 나한테 설명해 봐.
      notes:
        - phrase: in your own words
          meaning: 자기 말로 풀어서
          explanation: 책의 문장을 그대로 옮기지 말라는 뜻으로 시험 문제에도 자주 나와요.
    - id: s-4428-02
      speaker: Wilson
      english: Well, when prices go up, people buy less, so stores end up with extra.
      korean: 음, 가격이 오르면 사람들이 덜 사니까 가게에 물건이 남게 돼.
    - id: s-4428-03
      speaker: Asha
      english: And what would you do if you owned that store?
      korean: 네가 그 가게 주인이면 어떻게 하겠어?
    - id: s-4428-04
      speaker: Wilson
      english: I'd lower the price. Oh, so that's why the two lines meet!
      korean: 값을 내리겠지. 아, 그래서 두 선이 만나는 거구나!

- id: d-4429
  level: B1
  topic: School
  title: Questions on a campus tour
  voices: { Guide: female, Father: male, Spencer: male-2 }
  sentences:
    - id: s-4429-00
      speaker: Guide
      english: That's the end of the tour, but I'm happy to answer any questions.
      korean: 투어는 여기까지인데 질문이 있으시면 기꺼이 답해 드릴게요.
    - id: s-4429-01
      speaker: Father
      english: How many students find a job within a year of graduating?
      korean: 졸업하고 1년 안에 취업하는 학생이 얼마나 되나요?
    - id: s-4429-02
      speaker: Guide
      english: Around eighty percent, although it depends on the major.
      korean: 전공에 따라 다르지만 80퍼센트 정도예요.
      notes:
        - phrase: depends on
          meaning: ~에 따라 다르다
          explanation: 한마디로 답하기 어려울 때 달라지는 기준을 on 뒤에 말해요.
    - id: s-4429-03
      speaker: Spencer
      english: Is there anything you wish you'd known before you came here?
      korean: 여기 오기 전에 알았더라면 좋았겠다 싶은 게 있어요?
      notes:
        - phrase: wish you'd known
          meaning: 알았더라면 싶다
          explanation: you'd는 you had예요. wish 뒤의 과거완료는 지난 일에 대한 아쉬움을 나타내요.
    - id: s-4429-04
      speaker: Guide
      english: Honestly, the freshman classes are huge, so it's easy to feel lost.
      korean: 솔직히 1학년 수업은 규모가 엄청 커서 막막해지기 쉬워요.
    - id: s-4429-05
      speaker: Guide
      english: Things got much better once I started going to office hours.
      korean: 교수님 면담 시간에 찾아가기 시작하면서 훨씬 나아졌어요.
      notes:
        - phrase: office hours
          meaning: 교수 면담 시간
          explanation: 학생이 질문하러 올 수 있게 교수가 연구실을 열어 두는 시간이에요.
    - id: s-4429-06
      speaker: Spencer
      english: Could I watch one of those big classes while we're here?
      korean: 온 김에 그런 대형 강의를 하나 볼 수 있을까요?
    - id: s-4429-07
      speaker: Guide
      english: There's one starting at two, and I can walk you over.
      korean: 2시에 시작하는 게 있어요. 제가 데려다줄게요.
    - id: s-4429-08
      speaker: Father
      english: You go ahead, and I'll meet you at the car afterward.
      korean: 다녀오렴. 끝나고 차에서 만나자.

- id: d-4430
  level: B1
  topic: School
  title: A classmate keeps copying
  voices: { Tristan: male, Odile: female }
  sentences:
    - id: s-4430-00
      speaker: Tristan
      english: Can I take a quick look at your homework before class starts?
      korean: 수업 시작하기 전에 네 숙제 잠깐만 봐도 돼?
    - id: s-4430-01
      speaker: Odile
      english: Last time you copied it word for word, including my spelling mistakes.
      korean: 지난번에 내 철자 실수까지 그대로 베꼈잖아.
      notes:
        - phrase: word for word
          meaning: 한 글자도 안 바꾸고
          explanation: 베끼기, 암기, 직역을 말할 때 두루 써요.
    - id: s-4430-02
      speaker: Tristan
      english: I'll change a few things this time, I promise.
      korean: 이번엔 몇 군데 바꿀게, 약속해.
    - id: s-4430-03
      speaker: Odile
      english: No, but I'll show you how to do it at lunch.
      korean: 안 돼. 대신 점심시간에 푸는 법을 알려 줄게.

- id: d-4431
  level: B1
  topic: School
  title: A story for the school paper
  voices: { Editor: female, Lamont: male }
  sentences:
    - id: s-4431-00
      speaker: Editor
      english: Your article says that students hate the new schedule. How many did you interview?
      korean: 네 기사에 학생들이 새 시간표를 싫어한다고 돼 있는데, 몇 명이나 인터뷰했어?
    - id: s-4431-01
      speaker: Lamont
      english: Three, and they all felt very strongly about it.
      korean: 세 명. 다들 의견이 아주 확고했어.
      notes:
        - phrase: felt very strongly about
          meaning: ~에 대한 생각이 확고했다
          explanation: 찬성이든 반대든 쉽게 바뀌지 않을 의견이 있다는 뜻이에요.
    - id: s-4431-02
      speaker: Editor
      english: Do those three happen to sit at your lunch table?
      korean: 그 세 명이 혹시 너랑 같이 점심 먹는 애들이야?
    - id: s-4431-03
      speaker: Lamont
      english: Okay, yes, but I was short on time.
      korean: 그래, 맞아. 그런데 시간이 모자랐어.
      notes:
        - phrase: short on
          meaning: ~이 부족한
          explanation: 시간, 돈, 일손이 필요한 만큼 없을 때 써요.
    - id: s-4431-04
      speaker: Editor
      english: We can't print it until we've heard both sides of the story.
      korean: 양쪽 얘기를 다 듣기 전에는 실을 수 없어.
      notes:
        - phrase: both sides of the story
          meaning: 양쪽의 입장
          explanation: 기사뿐 아니라 다툼을 공정하게 판단할 때도 자주 쓰는 말이에요.
    - id: s-4431-05
      speaker: Editor
      english: The kids who take the early bus might actually like starting later.
      korean: 이른 버스를 타는 애들은 늦게 시작하는 걸 오히려 좋아할 수도 있잖아.
    - id: s-4431-06
      speaker: Lamont
      english: I hadn't thought of them. How long can you give me?
      korean: 걔들 생각은 못 했네. 시간 얼마나 줄 수 있어?
    - id: s-4431-07
      speaker: Editor
      english: Until Thursday, and get a comment from the principal, too.
      korean: 목요일까지. 교장 선생님 의견도 받아 와.

- id: d-4432
  level: B1
  topic: School
  title: No game without passing grades
  voices: { Coach: female, Jalen: male }
  sentences:
    - id: s-4432-00
      speaker: Coach
      english: I've seen your grades, and I can't let you play on Saturday.
      korean: 네 성적을 봤는데 토요일 경기에는 내보낼 수가 없구나.
    - id: s-4432-01
      speaker: Jalen
      english: But it's the biggest game of the year, and the team's counting on me.
      korean: 하지만 올해 제일 큰 경기고, 팀이 절 믿고 있는데요.
      notes:
        - phrase: counting on
          meaning: ~를 믿고 의지하는
          explanation: 그 사람이 제 역할을 해 줄 거라고 기대한다는 뜻이에요.
    - id: s-4432-02
      speaker: Coach
      english: The rule is that you have to be passing every class.
      korean: 전 과목에서 낙제가 없어야 한다는 게 규칙이야.
    - id: s-4432-03
      speaker: Jalen
      english: I'm only failing English because I haven't finished two assignments.
      korean: 영어가 낙제인 건 과제 두 개를 안 끝내서 그런 것뿐이에요.
    - id: s-4432-04
      speaker: Coach
      english: Have you asked your teacher if you can make them up?
      korean: 지금이라도 내면 되는지 선생님께 여쭤봤니?
      notes:
        - phrase: make them up
          meaning: (빠진 것을) 보충하다
          explanation: 놓친 과제나 수업을 나중에 채운다는 뜻이에요.
    - id: s-4432-05
      speaker: Jalen
      english: Not yet. Couldn't you talk to her for me?
      korean: 아직이요. 코치님이 대신 말씀해 주시면 안 돼요?
    - id: s-4432-06
      speaker: Coach
      english: No, that's your responsibility, but you can skip practice today.
      korean: 안 돼, 그건 네가 할 일이야. 대신 오늘 연습은 빠져도 돼.
    - id: s-4432-07
      speaker: Jalen
      english: If I get them done by Friday, is there still a chance?
      korean: 금요일까지 끝내면 아직 가능성이 있어요?
      notes:
        - phrase: get them done
          meaning: 끝내 놓다
          explanation: finish와 비슷하지만 어떻게든 해치운다는 느낌이 더해져요.
    - id: s-4432-08
      speaker: Coach
      english: If she changes the grade, you'll be on the bus with us.
      korean: 선생님이 성적을 고쳐 주시면 우리랑 같이 버스 타는 거야.

- id: d-4433
  level: B1
  topic: School
  title: Tears at the preschool door
  voices: { Mr. Shin: male, Ms. Avery: female }
  sentences:
    - id: s-4433-00
      speaker: Mr. Shin
      english: She's cried every morning since she started preschool.
      korean: 아이가 어린이집에 다닌 뒤로 아침마다 울어요.
    - id: s-4433-01
      speaker: Ms. Avery
      english: She usually cheers up five minutes after you leave.
      korean: 보통 아버님이 가시고 5분이면 기분이 풀려요.
      notes:
        - phrase: cheers up
          meaning: 기분이 나아지다
          explanation: 울적하던 사람이 다시 밝아지는 거예요. 경기에서 응원하는 것은 cheer for예요.
    - id: s-4433-02
      speaker: Mr. Shin
      english: Should I sneak out while she isn't looking?
      korean: 아이가 안 볼 때 몰래 나갈까요?
      notes:
        - phrase: sneak out
          meaning: 몰래 빠져나가다
          explanation: 들키지 않게 조용히 나가는 거예요. 몰래 들어가는 것은 sneak in이에요.
    - id: s-4433-03
      speaker: Ms. Avery
      english: Please don't, because that could make her more anxious.
      korean: 그러지 마세요. 아이가 더 불안해질 수 있거든요.
    - id: s-4433-04
      speaker: Ms. Avery
      english: Give her a hug, and tell her when you'll be back.
      korean: 안아 주시고 언제 돌아오실지 말해 주세요.
    - id: s-4433-05
      speaker: Mr. Shin
      english: But she can't tell time yet.
      korean: 그런데 아직 시계를 볼 줄 몰라요.
      notes:
        - phrase: tell time
          meaning: 시계를 볼 줄 알다
          explanation: 시각을 읽는 능력은 see나 watch가 아니라 tell로 말해요.
    - id: s-4433-06
      speaker: Ms. Avery
      english: Just say you'll come after her nap.
      korean: 낮잠 자고 나면 온다고만 하세요.
    - id: s-4433-07
      speaker: Mr. Shin
      english: Okay, I'll try to keep it short tomorrow.
      korean: 네, 내일은 인사를 짧게 해 볼게요.
