- id: d-6700
  level: A2
  topic: Current Events
  title: Gas went up again
  voices: { Tina: female, Hector: male }
  sentences:
    - id: s-6700-00
      speaker: Tina
      english: The news says gas went up again last night.
      korean: 뉴스 보니까 어젯밤에 기름값이 또 올랐대.
      notes:
        - phrase: gas went up
          meaning: 기름값이 올랐다
          explanation: 미국에서 차에 넣는 기름은 oil이 아니라 gas예요. price 없이도 값이 올랐다는 뜻이 돼요.
    - id: s-6700-01
      speaker: Hector
      english: That's it, I'm fixing my old bike.
      korean: 안 되겠다, 옛날 자전거 고쳐야지.

- id: d-6701
  level: A2
  topic: Current Events
  title: The morning after the flood
  voices: { Reporter: male, Baker: female, Danny: male-2 }
  sentences:
    - id: s-6701-00
      speaker: Reporter
      english: Can you tell us what happened last night?
      korean: 어젯밤 상황을 말씀해 주시겠어요?
    - id: s-6701-01
      speaker: Baker
      english: The rain started around nine and never stopped.
      korean: 9시쯤 비가 시작되더니 그치질 않았어요.
      notes:
        - phrase: around nine
          meaning: 9시쯤
          explanation: 시각이 정확하지 않을 때 at 대신 around를 써요.
    - id: s-6701-02
      speaker: Baker
      english: By midnight, the street looked like a river.
      korean: 자정쯤엔 길이 강 같았어요.
    - id: s-6701-03
      speaker: Reporter
      english: How high was the water in your shop?
      korean: 가게 안에는 물이 얼마나 찼나요?
    - id: s-6701-04
      speaker: Baker
      english: It came up to my knees.
      korean: 무릎까지 찼어요.
      notes:
        - phrase: came up to
          meaning: ~까지 차올랐다
          explanation: 뒤에 신체 부위를 붙여 물이나 눈의 높이를 말해요.
    - id: s-6701-05
      speaker: Reporter
      english: Did anyone get hurt?
      korean: 다친 분은 없었나요?
      notes:
        - phrase: get hurt
          meaning: 다치다
          explanation: hurt는 과거형과 과거분사도 모양이 같아요.
    - id: s-6701-06
      speaker: Baker
      english: No, but I lost both of my ovens.
      korean: 없어요. 그런데 오븐 두 대를 다 못 쓰게 됐어요.
    - id: s-6701-07
      speaker: Reporter
      english: And who are all these people?
      korean: 그런데 이분들은 다 누구신가요?
    - id: s-6701-08
      speaker: Baker
      english: They're my customers. I didn't even call them.
      korean: 저희 손님들이에요. 부르지도 않았는데 오셨어요.
    - id: s-6701-09
      speaker: Reporter
      english: Sir, why did you come today?
      korean: 선생님, 오늘 어떻게 오시게 됐나요?
    - id: s-6701-10
      speaker: Danny
      english: I saw the shop on the morning news.
      korean: 아침 뉴스에서 이 가게를 봤어요.
    - id: s-6701-11
      speaker: Danny
      english: So I took the day off.
      korean: 그래서 하루 휴가를 냈죠.
      notes:
        - phrase: took the day off
          meaning: 하루 휴가를 냈다
          explanation: 하루 쉬는 것은 vacation보다 day off가 자연스러워요.
    - id: s-6701-12
      speaker: Danny
      english: She gave me free bread when I had no job.
      korean: 제가 일이 없을 때 사장님이 빵을 그냥 주셨거든요.
    - id: s-6701-13
      speaker: Baker
      english: It was just old bread, Danny.
      korean: 그냥 남은 빵이었어요, 대니 씨.
    - id: s-6701-14
      speaker: Reporter
      english: What do you need most right now?
      korean: 지금 가장 필요한 게 뭔가요?
    - id: s-6701-15
      speaker: Baker
      english: Big fans, because everything is still wet.
      korean: 큰 선풍기요. 아직 다 젖어 있어서요.
    - id: s-6701-16
      speaker: Reporter
      english: Are you going to open again?
      korean: 다시 문을 여실 건가요?
    - id: s-6701-17
      speaker: Baker
      english: Of course. I'm not giving up now.
      korean: 그럼요. 여기서 포기 안 해요.
      notes:
        - phrase: giving up
          meaning: 포기하는
          explanation: 두 단어를 끊지 않고 이어서, up에 힘을 줘요.

- id: d-6702
  level: A2
  topic: Current Events
  title: No phones in any school
  voices: { Aunt: female, Mason: male }
  sentences:
    - id: s-6702-00
      speaker: Aunt
      english: I heard the state banned phones in schools.
      korean: 주에서 학교 내 휴대폰을 금지했다며.
      notes:
        - phrase: I heard
          meaning: ~라고 들었어
          explanation: 전해 들은 소식으로 말을 꺼낼 때 쓰는 '~라며'예요.
    - id: s-6702-01
      speaker: Mason
      english: Yeah, we put them in a box every morning.
      korean: 네, 아침마다 상자에 넣어요.
    - id: s-6702-02
      speaker: Aunt
      english: How do you feel about that?
      korean: 해 보니까 어때?
    - id: s-6702-03
      speaker: Mason
      english: At first, I hated it.
      korean: 처음엔 너무 싫었어요.
      notes:
        - phrase: At first
          meaning: 처음에는
          explanation: 나중에 달라졌다는 뜻이 담겨요. 순서상 '첫째로'는 그냥 first예요.
    - id: s-6702-04
      speaker: Mason
      english: I kept checking my empty pocket.
      korean: 자꾸 빈 주머니를 뒤지게 되더라고요.
      notes:
        - phrase: kept checking
          meaning: 자꾸 확인했다
          explanation: keep 뒤에 -ing를 쓰면 같은 행동을 되풀이한다는 뜻이에요.
    - id: s-6702-05
      speaker: Aunt
      english: And is it any better now?
      korean: 지금은 좀 나아?
    - id: s-6702-06
      speaker: Mason
      english: Well, lunch is a lot louder.
      korean: 음, 점심시간이 훨씬 시끄러워졌어요.
    - id: s-6702-07
      speaker: Mason
      english: We play cards and actually talk.
      korean: 카드놀이도 하고 진짜 대화도 해요.
    - id: s-6702-08
      speaker: Aunt
      english: Then I hope they keep the rule.
      korean: 그럼 그 규칙이 계속 유지되면 좋겠다.

- id: d-6703
  level: A2
  topic: Current Events
  title: Fridays off for everyone?
  voices: { Jisoo: female, Craig: male }
  sentences:
    - id: s-6703-00
      speaker: Jisoo
      english: Some companies are trying a four-day week.
      korean: 주 4일제를 시험해 보는 회사들이 있대요.
      notes:
        - phrase: a four-day week
          meaning: 주 4일제
          explanation: 명사를 꾸밀 때는 four-days가 아니라 four-day예요.
    - id: s-6703-01
      speaker: Craig
      english: Do the workers get less money?
      korean: 직원들 월급이 줄어요?
    - id: s-6703-02
      speaker: Jisoo
      english: No, the pay stays the same.
      korean: 아니요, 급여는 그대로래요.
      notes:
        - phrase: stays the same
          meaning: 그대로다
          explanation: same 앞에는 거의 언제나 the를 붙여요.
    - id: s-6703-03
      speaker: Craig
      english: Then how do they finish everything?
      korean: 그럼 일은 어떻게 다 끝내요?
    - id: s-6703-04
      speaker: Jisoo
      english: They have fewer meetings, and they're shorter.
      korean: 회의를 덜 하고 더 짧게 한대요.
    - id: s-6703-05
      speaker: Craig
      english: That won't work for my wife.
      korean: 제 아내는 그렇게 안 될 거예요.
    - id: s-6703-06
      speaker: Craig
      english: She's a nurse, and people get sick every day.
      korean: 간호사인데, 아픈 사람은 매일 생기잖아요.
    - id: s-6703-07
      speaker: Jisoo
      english: Good point. Hospitals will need more people.
      korean: 그러네요. 병원은 사람을 더 뽑아야겠어요.
      notes:
        - phrase: Good point
          meaning: 맞는 지적이에요
          explanation: 내가 생각하지 못한 점을 상대가 짚었을 때 써요.
    - id: s-6703-08
      speaker: Craig
      english: Still, I'd like to read that story.
      korean: 그래도 그 기사는 읽어 보고 싶네요.

- id: d-6704
  level: A2
  topic: Current Events
  title: A ski town without snow
  voices: { Guest: male, Owner: female }
  sentences:
    - id: s-6704-00
      speaker: Guest
      english: Why is the town so quiet this January?
      korean: 1월인데 동네가 왜 이렇게 조용해요?
    - id: s-6704-01
      speaker: Owner
      english: Just look at the mountain. It's brown.
      korean: 산 좀 보세요. 흙빛이잖아요.
    - id: s-6704-02
      speaker: Owner
      english: We used to have snow in November.
      spoken: We yoost to have snow in November.
      korean: 예전엔 11월이면 눈이 왔어요.
      notes:
        - phrase: used to
          meaning: 예전에는 ~했다
          explanation: 지금은 그렇지 않다는 뜻까지 담겨요. '유스터'처럼 이어 읽어요.
    - id: s-6704-03
      speaker: Guest
      english: Can't they make snow with machines?
      korean: 기계로 눈을 만들면 안 돼요?
    - id: s-6704-04
      speaker: Owner
      english: They tried, but it was too warm.
      korean: 해 봤는데 날이 너무 따뜻했어요.
    - id: s-6704-05
      speaker: Guest
      english: That must be hard for your hotel.
      korean: 호텔 하시기 힘들겠어요.
      notes:
        - phrase: must be hard
          meaning: 힘들겠어요
          explanation: 여기서 must는 의무가 아니라 공감을 담은 추측이에요.
    - id: s-6704-06
      speaker: Owner
      english: It is. Half of our rooms are empty.
      korean: 힘들죠. 방 절반이 비었어요.
    - id: s-6704-07
      speaker: Guest
      english: So what are you going to do?
      korean: 그럼 어떻게 하실 거예요?
    - id: s-6704-08
      speaker: Owner
      english: We're starting bike tours. Are you interested?
      korean: 자전거 투어를 시작하려고요. 관심 있으세요?
      notes:
        - phrase: interested
          meaning: 관심 있는
          explanation: 사람이 느끼는 관심은 interested, 흥미를 주는 대상은 interesting이에요.

- id: d-6705
  level: A2
  topic: Current Events
  title: Same price, fewer chips
  voices: { Noah: male, Keisha: female }
  sentences:
    - id: s-6705-00
      speaker: Noah
      english: Did you eat some of my chips?
      korean: 내 과자 좀 먹었어?
    - id: s-6705-01
      speaker: Keisha
      english: No, the bags just got smaller this year.
      korean: 아니, 올해 봉지가 작아진 거야.
      notes:
        - phrase: got smaller
          meaning: 작아졌다
          explanation: get 뒤에 비교급을 쓰면 상태의 변화를 나타내요.
    - id: s-6705-02
      speaker: Keisha
      english: I read that lots of companies are doing it.
      korean: 그렇게 하는 회사가 많다고 기사에서 봤어.
    - id: s-6705-03
      speaker: Noah
      english: So I'm paying the same price for more air.
      korean: 그럼 같은 돈 내고 공기만 더 사는 거네.

- id: d-6706
  level: A2
  topic: Current Events
  title: Screens are everywhere now
  voices: { Teacher: female, Harold: male }
  sentences:
    - id: s-6706-00
      speaker: Teacher
      english: Why did you join the city's kiosk class?
      korean: 시에서 하는 키오스크 수업은 왜 신청하셨어요?
    - id: s-6706-01
      speaker: Harold
      english: Every store has a machine instead of a person.
      korean: 가게마다 사람 대신 기계가 있어서요.
      notes:
        - phrase: instead of
          meaning: ~ 대신에
          explanation: 뒤에는 명사나 -ing가 와요. '인스테더브'처럼 이어져요.
    - id: s-6706-02
      speaker: Harold
      english: Last week I went home without my lunch.
      korean: 지난주엔 점심도 못 사고 집에 갔어요.
    - id: s-6706-03
      speaker: Teacher
      english: Oh no, what happened?
      korean: 저런, 무슨 일 있으셨어요?
    - id: s-6706-04
      speaker: Harold
      english: People were waiting behind me, and I got nervous.
      korean: 뒤에 사람들이 기다리니까 긴장이 되더라고요.
    - id: s-6706-05
      speaker: Teacher
      english: You're not the only one.
      korean: 어르신만 그러신 게 아니에요.
      notes:
        - phrase: not the only one
          meaning: 혼자만 그런 게 아닌
          explanation: 같은 일을 겪는 사람이 많다고 위로할 때 써요.
    - id: s-6706-06
      speaker: Teacher
      english: Two hundred people signed up for this class.
      korean: 이 수업에 200명이 신청하셨어요.
      notes:
        - phrase: signed up for
          meaning: ~을 신청했다
          explanation: 수업이나 서비스에 이름을 올리는 것을 말해요.
    - id: s-6706-07
      speaker: Harold
      english: Then maybe the machines are the problem.
      korean: 그럼 기계가 문제인 것 아닌가요.
    - id: s-6706-08
      speaker: Teacher
      english: I agree, but let's get you that lunch first.
      korean: 저도 같은 생각이에요. 그래도 우선 점심 주문부터 해 봐요.

- id: d-6707
  level: A2
  topic: Current Events
  title: Scooters on the sidewalk
  voices: { Paula: female, Dev: male }
  sentences:
    - id: s-6707-00
      speaker: Paula
      english: Excuse me, would you sign this letter to the city?
      korean: 실례합니다, 시에 보낼 건의서에 서명해 주시겠어요?
    - id: s-6707-01
      speaker: Dev
      english: Maybe. What's it about?
      korean: 글쎄요. 무슨 내용인데요?
      notes:
        - phrase: What's it about
          meaning: 무슨 내용이에요
          explanation: 글, 책, 영화의 주제를 물을 때 두루 써요.
    - id: s-6707-02
      speaker: Paula
      english: People leave scooters all over the sidewalk.
      korean: 사람들이 킥보드를 인도 아무 데나 두고 가요.
      notes:
        - phrase: scooters
          meaning: 킥보드
          explanation: 영어로 kickboard는 보통 수영장의 킥판이에요. 전동 킥보드는 e-scooter라고도 해요.
    - id: s-6707-03
      speaker: Paula
      english: My father can't see well, and he fell over one.
      korean: 저희 아버지가 눈이 안 좋으신데 걸려 넘어지셨어요.
    - id: s-6707-04
      speaker: Dev
      english: I'm sorry, but I ride one to work.
      korean: 안타깝네요. 그런데 저도 출근할 때 타거든요.
    - id: s-6707-05
      speaker: Dev
      english: I don't want to lose them.
      korean: 없어지는 건 싫어요.
    - id: s-6707-06
      speaker: Paula
      english: We're only asking for parking spaces.
      korean: 저희는 주차 구역만 만들어 달라는 거예요.
      notes:
        - phrase: asking for
          meaning: ~을 요구하는
          explanation: ask에 for가 붙으면 질문이 아니라 달라는 뜻이 돼요.
    - id: s-6707-07
      speaker: Dev
      english: Oh, that sounds fair.
      korean: 아, 그건 맞는 말이네요.
    - id: s-6707-08
      speaker: Dev
      english: Can I borrow your pen?
      korean: 펜 좀 빌려주실래요?

- id: d-6708
  level: A2
  topic: Current Events
  title: Smoke from far away
  voices: { Elsa: female, Tom: male }
  sentences:
    - id: s-6708-00
      speaker: Elsa
      english: Why is the sky orange this morning?
      korean: 오늘 아침 하늘이 왜 주황색이야?
    - id: s-6708-01
      speaker: Tom
      english: It's smoke from the forest fires up north.
      korean: 북쪽 산불에서 온 연기야.
      notes:
        - phrase: up north
          meaning: 북쪽에
          explanation: 지도처럼 북쪽에는 up, 남쪽에는 down을 붙여 말해요.
    - id: s-6708-02
      speaker: Elsa
      english: But they're five hundred miles away!
      korean: 거긴 500마일이나 떨어져 있잖아!
    - id: s-6708-03
      speaker: Tom
      english: The wind carried it all the way here.
      korean: 바람 타고 여기까지 온 거지.
      notes:
        - phrase: all the way
          meaning: 그 먼 길을
          explanation: 거리가 멀다는 것을 강조할 때 넣어요.

- id: d-6709
  level: A2
  topic: Current Events
  title: Voting for the first time
  voices: { Dad: male, Chloe: female }
  sentences:
    - id: s-6709-00
      speaker: Chloe
      english: Dad, who are you going to vote for?
      korean: 아빠, 누구 찍으실 거예요?
      notes:
        - phrase: vote for
          meaning: ~에게 투표하다
          explanation: 후보 앞에는 to가 아니라 for를 써요.
    - id: s-6709-01
      speaker: Dad
      english: I'm not telling you.
      korean: 말 안 해 줄 건데.
    - id: s-6709-02
      speaker: Chloe
      english: Come on, it's my first election.
      korean: 에이, 저 첫 선거잖아요.
    - id: s-6709-03
      speaker: Dad
      english: That's why you should decide for yourself.
      korean: 그러니까 네가 직접 정해야지.
      notes:
        - phrase: for yourself
          meaning: 스스로
          explanation: 남의 말에 기대지 않고 직접 판단하거나 확인할 때 써요.
    - id: s-6709-04
      speaker: Chloe
      english: But they all promise the same things.
      korean: 근데 다들 공약이 똑같아요.
    - id: s-6709-05
      speaker: Dad
      english: Well, what's most important to you?
      korean: 음, 너한테 제일 중요한 게 뭔데?
    - id: s-6709-06
      speaker: Chloe
      english: Night buses, I guess.
      korean: 심야 버스인 것 같아요.
      notes:
        - phrase: I guess
          meaning: 아마도
          explanation: 문장 끝에 붙이면 확신이 덜한 느낌이 나요.
    - id: s-6709-07
      speaker: Chloe
      english: I can't get home after my late class.
      korean: 늦게 수업 끝나면 집에 올 차가 없어요.
    - id: s-6709-08
      speaker: Dad
      english: Then see what they say about buses.
      korean: 그럼 버스에 대해 뭐라고 하는지 봐.
    - id: s-6709-09
      speaker: Chloe
      english: This man wants to make them all free.
      korean: 이 사람은 전부 무료로 하겠대요.
    - id: s-6709-10
      speaker: Dad
      english: Does he say how he'll pay for it?
      korean: 돈은 어떻게 마련한다고 쓰여 있어?
    - id: s-6709-11
      speaker: Chloe
      english: No, there's just a picture of his dog.
      korean: 아니요, 자기 강아지 사진만 있어요.
    - id: s-6709-12
      speaker: Dad
      english: What about the other one?
      korean: 다른 후보는?
      notes:
        - phrase: the other one
          meaning: 나머지 한 사람
          explanation: 둘 중 남은 하나는 another가 아니라 the other예요.
    - id: s-6709-13
      speaker: Chloe
      english: She has a plan, but it's twelve pages long.
      korean: 계획은 있는데 열두 쪽이나 돼요.
    - id: s-6709-14
      speaker: Dad
      english: You have until Tuesday.
      korean: 화요일까지 시간 있잖아.
      notes:
        - phrase: have until
          meaning: ~까지 시간이 있다
          explanation: time을 넣지 않고 바로 기한을 붙여 말해요.
    - id: s-6709-15
      speaker: Chloe
      english: This feels a lot like homework.
      korean: 이거 완전 숙제 같은데요.
    - id: s-6709-16
      speaker: Dad
      english: We'll go early and get pancakes after.
      korean: 일찍 투표하고 팬케이크 먹으러 가자.
    - id: s-6709-17
      speaker: Chloe
      english: Okay, I'll read her plan tonight.
      korean: 좋아요, 오늘 밤에 그 후보 계획을 읽어 볼게요.

- id: d-6710
  level: A2
  topic: Current Events
  title: More dads at the playground
  voices: { June: female, Tariq: male }
  sentences:
    - id: s-6710-00
      speaker: June
      english: I see more fathers here on weekdays now.
      korean: 요즘은 평일에도 여기 아빠들이 많이 보이네요.
    - id: s-6710-01
      speaker: Tariq
      english: The law changed, so I'm on leave for six months.
      korean: 법이 바뀌어서 저도 6개월 휴직 중이에요.
      notes:
        - phrase: on leave
          meaning: 휴직 중인
          explanation: 이때 leave는 명사예요. 육아 휴직은 parental leave라고 해요.
    - id: s-6710-02
      speaker: June
      english: My husband only got one day, back in my time.
      korean: 우리 때는 남편이 딱 하루 쉬었어요.
    - id: s-6710-03
      speaker: Tariq
      english: One day? How did you do it?
      korean: 하루요? 어떻게 키우셨어요?
    - id: s-6710-04
      speaker: June
      english: I cried a lot. Was your boss okay with it?
      korean: 많이 울었죠. 회사에서는 괜찮다고 하던가요?
      notes:
        - phrase: okay with
          meaning: ~을 괜찮게 여기는
          explanation: 반대하지 않고 받아들이는지 물을 때 써요.
    - id: s-6710-05
      speaker: Tariq
      english: Not really. I was the first man to ask.
      korean: 별로요. 남자 중에 제가 처음 신청했거든요.
      notes:
        - phrase: Not really
          meaning: 별로요
          explanation: No라고 잘라 말하기 곤란할 때 쓰는 부드러운 부정이에요.
    - id: s-6710-06
      speaker: Tariq
      english: But now two more are going to do it.
      korean: 그런데 이제 두 명이 더 쓴대요.
    - id: s-6710-07
      speaker: June
      english: Good. Is it easier than the office?
      korean: 잘됐네요. 회사보다는 편해요?
    - id: s-6710-08
      speaker: Tariq
      english: No, at the office I had a lunch break.
      korean: 아니요, 회사엔 점심시간이라도 있었죠.

- id: d-6711
  level: A2
  topic: Current Events
  title: A village that pays you to move
  voices: { Felix: male, Amara: female }
  sentences:
    - id: s-6711-00
      speaker: Felix
      english: This village will pay people to move there.
      korean: 이 마을은 이사 오면 돈을 준대.
    - id: s-6711-01
      speaker: Amara
      english: Why? What's wrong with it?
      korean: 왜? 무슨 문제 있는 데야?
    - id: s-6711-02
      speaker: Felix
      english: Nothing. The young people all moved away.
      korean: 아니. 젊은 사람들이 다 떠나서 그래.
      notes:
        - phrase: moved away
          meaning: 이사 가 버렸다
          explanation: away가 붙으면 살던 지역을 아예 떠났다는 뜻이에요.
    - id: s-6711-03
      speaker: Felix
      english: They'll even give you an empty house.
      korean: 빈집까지 준대.
    - id: s-6711-04
      speaker: Amara
      english: Okay, what's the catch?
      korean: 그래서, 조건이 뭔데?
      notes:
        - phrase: what's the catch
          meaning: 숨은 조건이 뭐야
          explanation: 제안이 너무 좋아서 의심스러울 때 하는 말이에요.
    - id: s-6711-05
      speaker: Felix
      english: You have to stay for at least five years.
      korean: 최소 5년은 살아야 해.
      notes:
        - phrase: at least
          meaning: 최소한
          explanation: 숫자 바로 앞에 놓아요. '많아야'는 at most예요.
    - id: s-6711-06
      speaker: Amara
      english: How far is the nearest hospital?
      korean: 제일 가까운 병원이 얼마나 멀어?
    - id: s-6711-07
      speaker: Felix
      english: About an hour by car.
      korean: 차로 한 시간쯤.
    - id: s-6711-08
      speaker: Amara
      english: Felix, we don't even know how to drive.
      korean: 펠릭스, 우리 운전도 할 줄 모르잖아.

- id: d-6712
  level: A2
  topic: Current Events
  title: Half the city has no power
  voices: { Mr. Cho: male, Bianca: female }
  sentences:
    - id: s-6712-00
      speaker: Bianca
      english: Did your power go out, too?
      korean: 그 댁도 전기 나갔어요?
      notes:
        - phrase: go out
          meaning: (전기가) 나가다
          explanation: 우리말처럼 전기나 불도 '나간다'고 표현해요.
    - id: s-6712-01
      speaker: Mr. Cho
      english: Yes, the radio says half the city is dark.
      korean: 네, 라디오 들으니 도시 절반이 정전이래요.
    - id: s-6712-02
      speaker: Mr. Cho
      english: Everyone turned on the AC at the same time.
      korean: 다들 한꺼번에 에어컨을 켜서 그렇대요.
      notes:
        - phrase: AC
          meaning: 에어컨
          explanation: 미국에서는 air conditioner를 '에어컨'이 아니라 AC로 줄여요.
    - id: s-6712-03
      speaker: Bianca
      english: Then please come and help me finish my ice cream.
      korean: 그럼 오셔서 저희 아이스크림 같이 좀 먹어 주세요.

- id: d-6713
  level: A2
  topic: Current Events
  title: The otters are back
  voices: { Ranger: female, Sunho: male }
  sentences:
    - id: s-6713-00
      speaker: Sunho
      english: Why is everyone taking pictures of the river?
      korean: 왜 다들 강 사진을 찍고 있어요?
    - id: s-6713-01
      speaker: Ranger
      english: There's a family of otters under the bridge.
      korean: 다리 밑에 수달 가족이 있거든요.
    - id: s-6713-02
      speaker: Sunho
      english: Here? You're kidding!
      korean: 여기에요? 설마요!
      notes:
        - phrase: You're kidding
          meaning: 설마요
          explanation: 정말 농담이라고 생각해서가 아니라 놀라서 하는 말이에요.
    - id: s-6713-03
      speaker: Sunho
      english: This river smelled terrible when I was a kid.
      korean: 제가 어릴 땐 이 강에서 냄새가 지독했는데요.
      notes:
        - phrase: smelled terrible
          meaning: 냄새가 지독했다
          explanation: smell 뒤에는 terribly가 아니라 형용사가 와요.
    - id: s-6713-04
      speaker: Ranger
      english: The city spent twenty years cleaning it up.
      korean: 시에서 20년 동안 정화했어요.
    - id: s-6713-05
      speaker: Ranger
      english: First the fish came back, and then the birds.
      korean: 물고기가 먼저 돌아왔고 그다음엔 새들이 왔죠.
    - id: s-6713-06
      speaker: Sunho
      english: Can I give them some of my sandwich?
      korean: 제 샌드위치 좀 줘도 돼요?
    - id: s-6713-07
      speaker: Ranger
      english: Please don't. They need to find their own food.
      korean: 안 돼요. 먹이는 스스로 찾아야 해요.
      notes:
        - phrase: Please don't
          meaning: 그러지 마세요
          explanation: 동사를 되풀이하지 않고 정중하게 말릴 수 있어요.
    - id: s-6713-08
      speaker: Sunho
      english: Okay. My father won't believe this.
      korean: 알겠어요. 저희 아버지는 이 얘기 안 믿으실 거예요.

- id: d-6714
  level: A2
  topic: Current Events
  title: Our town is losing its bank
  voices: { Edna: female, Miguel: male }
  sentences:
    - id: s-6714-00
      speaker: Edna
      english: Did you see the paper? Our bank is closing.
      korean: 신문 봤어요? 우리 동네 은행이 없어진대요.
      notes:
        - phrase: the paper
          meaning: 신문
          explanation: 일상에서는 newspaper를 이렇게 줄여 말해요.
    - id: s-6714-01
      speaker: Miguel
      english: Yes, they're closing small branches all over the country.
      korean: 네, 전국에서 작은 지점들을 닫고 있대요.
    - id: s-6714-02
      speaker: Edna
      english: They say everyone uses the app now.
      korean: 이제 다들 앱을 쓴다나요.
    - id: s-6714-03
      speaker: Edna
      english: Well, nobody asked me.
      korean: 나한테는 아무도 안 물어봤는데.
    - id: s-6714-04
      speaker: Miguel
      english: It's bad for my store, too.
      korean: 저희 가게도 곤란해요.
    - id: s-6714-05
      speaker: Miguel
      english: Where will I get change every morning?
      korean: 아침마다 잔돈은 어디서 바꾸죠?
      notes:
        - phrase: change
          meaning: 잔돈
          explanation: 이 뜻일 때는 a도 s도 붙이지 않아요.
    - id: s-6714-06
      speaker: Edna
      english: The next closest bank is forty minutes away.
      korean: 그다음으로 가까운 은행은 40분이나 가야 해요.
    - id: s-6714-07
      speaker: Miguel
      english: I'll go on Mondays, so I can give you a ride.
      korean: 제가 월요일마다 갈 테니 태워 드릴게요.
      notes:
        - phrase: give you a ride
          meaning: 태워 주다
          explanation: 차로 데려다주는 것을 말해요. pick up은 데리러 가는 거예요.
    - id: s-6714-08
      speaker: Edna
      english: Good, but I'm still writing them an angry letter.
      korean: 좋아요, 그래도 항의 편지는 쓸 거예요.

- id: d-6715
  level: A2
  topic: Current Events
  title: Tourists at my front door
  voices: { Reporter: female, Resident: male }
  sentences:
    - id: s-6715-00
      speaker: Reporter
      english: When did your street become so famous?
      korean: 이 골목이 언제부터 이렇게 유명해졌나요?
    - id: s-6715-01
      speaker: Resident
      english: It was in a TV show two years ago.
      korean: 2년 전에 드라마에 나왔어요.
      notes:
        - phrase: TV show
          meaning: 드라마, 방송 프로그램
          explanation: 미국에서는 드라마와 예능을 모두 show라고 불러요.
    - id: s-6715-02
      speaker: Resident
      english: Now thousands of people come every day.
      korean: 이제는 매일 수천 명이 와요.
      notes:
        - phrase: thousands of
          meaning: 수천의
          explanation: 막연히 많은 수에는 s를 붙이고, two thousand처럼 정확한 수에는 안 붙여요.
    - id: s-6715-03
      speaker: Reporter
      english: Isn't that good for business?
      korean: 장사에는 좋지 않나요?
    - id: s-6715-04
      speaker: Resident
      english: For the coffee shops, yes.
      korean: 카페들한테는 좋죠.
    - id: s-6715-05
      speaker: Resident
      english: But I can't buy an onion here anymore.
      korean: 그런데 이제 이 동네에선 양파 하나 살 데가 없어요.
    - id: s-6715-06
      speaker: Reporter
      english: What's the hardest thing for you?
      korean: 제일 힘든 점은 뭔가요?
    - id: s-6715-07
      speaker: Resident
      english: Yesterday a man walked into my kitchen.
      korean: 어제는 어떤 남자가 우리 부엌까지 들어왔어요.
    - id: s-6715-08
      speaker: Resident
      english: He thought it was a museum.
      korean: 박물관인 줄 알았대요.
      notes:
        - phrase: thought it was
          meaning: ~인 줄 알았다
          explanation: 사실과 다르게 알고 있었을 때 think를 과거형으로 써요.
    - id: s-6715-09
      speaker: Reporter
      english: What would you like to tell visitors?
      korean: 방문객들에게 하고 싶은 말씀은요?
    - id: s-6715-10
      speaker: Resident
      english: You're welcome here, but please remember it's our home.
      korean: 오시는 건 환영하지만 사람 사는 곳이라는 걸 기억해 주세요.

- id: d-6716
  level: A2
  topic: Current Events
  title: Check the date first
  voices: { Uncle: male, Riley: female }
  sentences:
    - id: s-6716-00
      speaker: Uncle
      english: Did you get my link? They're closing the airport!
      korean: 내가 보낸 링크 봤니? 공항을 폐쇄한대!
    - id: s-6716-01
      speaker: Riley
      english: That story is from six years ago.
      korean: 그거 6년 전 기사예요.
    - id: s-6716-02
      speaker: Uncle
      english: But my friend just sent it this morning.
      korean: 친구가 오늘 아침에 보내 준 건데.
    - id: s-6716-03
      speaker: Riley
      english: Always check the date before you pass it on.
      korean: 전달하시기 전에 꼭 날짜부터 보세요.
      notes:
        - phrase: pass it on
          meaning: 전달하다
          explanation: 받은 소식이나 물건을 다음 사람에게 넘길 때 써요.

- id: d-6717
  level: A2
  topic: Current Events
  title: Did you feel the earthquake?
  voices: { Akiko: female, Brett: male }
  sentences:
    - id: s-6717-00
      speaker: Akiko
      english: Did you feel the earthquake last night?
      korean: 어젯밤에 지진 느꼈어요?
    - id: s-6717-01
      speaker: Brett
      english: No, I slept through it. Was it big?
      korean: 아니요, 모르고 잤어요. 컸어요?
      notes:
        - phrase: slept through
          meaning: 깨지 않고 계속 잤다
          explanation: 알람을 못 듣고 잤을 때도 slept through my alarm이라고 해요.
    - id: s-6717-02
      speaker: Akiko
      english: It was small, and the news says nobody was hurt.
      korean: 작았어요. 뉴스 보니 다친 사람도 없대요.
    - id: s-6717-03
      speaker: Brett
      english: So that's why my books were on the floor.
      korean: 그래서 책이 바닥에 떨어져 있었군요.
      notes:
        - phrase: that's why
          meaning: 그래서 ~였구나
          explanation: 뒤에는 결과가 와요. 원인을 말하려면 that's because를 써요.
    - id: s-6717-04
      speaker: Brett
      english: I should say sorry to my cat.
      korean: 고양이한테 사과해야겠네요.

- id: d-6718
  level: A2
  topic: Current Events
  title: Where old clothes go
  voices: { Simone: female, Jae: male }
  sentences:
    - id: s-6718-00
      speaker: Simone
      english: I watched a report about cheap clothes last night.
      korean: 어젯밤에 값싼 옷에 관한 보도를 봤어.
    - id: s-6718-01
      speaker: Simone
      english: People wear them a few times and throw them away.
      korean: 몇 번 입고는 버린대.
      notes:
        - phrase: throw them away
          meaning: 버리다
          explanation: away를 빼면 그냥 '던지다'가 돼요.
    - id: s-6718-02
      speaker: Jae
      english: I don't. I put mine in the donation bin.
      korean: 난 안 그래. 의류 수거함에 넣어.
    - id: s-6718-03
      speaker: Simone
      english: A lot of those go to other countries.
      korean: 그중 상당수가 다른 나라로 가.
    - id: s-6718-04
      speaker: Simone
      english: And many end up in huge mountains of trash.
      korean: 그리고 많은 옷이 결국 거대한 쓰레기 산에 쌓여.
      notes:
        - phrase: end up in
          meaning: 결국 ~로 가게 되다
          explanation: 뜻하지 않은 곳에 이르렀다는 느낌이 있어요.
    - id: s-6718-05
      speaker: Jae
      english: Really? I thought I was helping someone.
      korean: 진짜? 난 누굴 돕는 줄 알았는데.
    - id: s-6718-06
      speaker: Simone
      english: Me too, so I won't buy any clothes this year.
      korean: 나도. 그래서 올해는 옷 안 살 거야.
    - id: s-6718-07
      speaker: Jae
      english: Isn't that a new jacket?
      korean: 그 재킷 새거 아니야?
    - id: s-6718-08
      speaker: Simone
      english: It's my sister's. She doesn't know yet.
      korean: 언니 거야. 언니는 아직 몰라.
      notes:
        - phrase: my sister's
          meaning: 언니 것
          explanation: 뒤의 명사가 뻔하면 소유격만으로 끝내요.

- id: d-6719
  level: A2
  topic: Current Events
  title: Grandpa gives up his car keys
  voices: { Grandpa: male, Maya: female }
  sentences:
    - id: s-6719-00
      speaker: Maya
      english: Grandpa, why did you come by bus?
      korean: 할아버지, 왜 버스 타고 오셨어요?
    - id: s-6719-01
      speaker: Grandpa
      english: I turned in my driver's license on Monday.
      korean: 월요일에 운전면허를 반납했다.
      notes:
        - phrase: turned in
          meaning: 반납했다
          explanation: 과제나 서류를 제출할 때도 turn in을 써요.
    - id: s-6719-02
      speaker: Maya
      english: But you love driving!
      korean: 운전 좋아하시잖아요!
    - id: s-6719-03
      speaker: Grandpa
      english: I saw too many stories about older drivers.
      korean: 고령 운전자 기사를 너무 많이 봤어.
    - id: s-6719-04
      speaker: Grandpa
      english: And last month, I almost missed a red light.
      korean: 게다가 지난달엔 빨간불을 못 보고 지나칠 뻔했고.
      notes:
        - phrase: almost missed
          meaning: 놓칠 뻔했다
          explanation: almost와 과거형을 함께 쓰면 실제로는 일어나지 않은 일이에요.
    - id: s-6719-05
      speaker: Maya
      english: That wasn't an easy decision, was it?
      korean: 쉬운 결정은 아니었죠?
    - id: s-6719-06
      speaker: Grandpa
      english: No, but the city gave me a free bus card.
      korean: 쉽진 않았지. 그래도 시에서 공짜 교통카드를 주더라.
    - id: s-6719-07
      speaker: Maya
      english: How do you like the bus?
      korean: 버스는 타 보니 어떠세요?
      notes:
        - phrase: How do you like
          meaning: ~은 어때요
          explanation: 방법이 아니라 겪어 본 소감을 묻는 말이에요.
    - id: s-6719-08
      speaker: Grandpa
      english: It's slow, but I can finally look out the window.
      korean: 느리긴 한데, 이제야 창밖 구경을 하는구나.

- id: d-6720
  level: A2
  topic: Current Events
  title: No meat on Mondays
  voices: { Cook: female, Wes: male }
  sentences:
    - id: s-6720-00
      speaker: Wes
      english: Excuse me, where's the chicken today?
      korean: 저기요, 오늘 닭고기는 어디 있어요?
    - id: s-6720-01
      speaker: Cook
      english: City buildings don't serve meat on Mondays now.
      korean: 이제 시 청사 식당은 월요일에 고기가 안 나와요.
    - id: s-6720-02
      speaker: Cook
      english: It's part of the new climate plan.
      korean: 새 기후 대책의 하나예요.
    - id: s-6720-03
      speaker: Wes
      english: All right, I'll give the bean burger a try.
      korean: 그렇군요, 콩 버거 한번 먹어 볼게요.
      notes:
        - phrase: a try
          meaning: 한번 해 보기
          explanation: give와 a try 사이에 시도해 볼 대상을 넣어요.

- id: d-6721
  level: A2
  topic: Current Events
  title: Mangoes from Korea
  voices: { Shopper: female, Farmer: male }
  sentences:
    - id: s-6721-00
      speaker: Shopper
      english: Are these mangoes from Thailand?
      korean: 이 망고 태국산이에요?
    - id: s-6721-01
      speaker: Farmer
      english: No, I grew them myself, here in Korea.
      korean: 아니요, 제가 여기 한국에서 직접 키웠어요.
      notes:
        - phrase: grew them myself
          meaning: 직접 길렀다
          explanation: 작물은 grow, 아이나 가축은 주로 raise를 써요.
    - id: s-6721-02
      speaker: Shopper
      english: I didn't know that was possible.
      korean: 그게 되는 줄 몰랐어요.
    - id: s-6721-03
      speaker: Farmer
      english: We grow them indoors, and winters are warmer now.
      korean: 하우스에서 키우는 데다 겨울도 따뜻해졌거든요.
    - id: s-6721-04
      speaker: Farmer
      english: My father grew apples on the same land.
      korean: 아버지는 같은 땅에서 사과를 키우셨어요.
    - id: s-6721-05
      speaker: Shopper
      english: What happened to the apples?
      korean: 사과는 어떻게 됐어요?
      notes:
        - phrase: What happened to
          meaning: ~은 어떻게 됐어요
          explanation: 있던 것이 사라지거나 달라졌을 때 물어요.
    - id: s-6721-06
      speaker: Farmer
      english: The nights got too hot, and they didn't turn red.
      korean: 밤이 너무 더워져서 빨갛게 익질 않았어요.
      notes:
        - phrase: turn red
          meaning: 빨개지다
          explanation: 색이 변할 때는 turn을 즐겨 써요.
    - id: s-6721-07
      speaker: Farmer
      english: Apple farms are moving north every year.
      korean: 사과 농장은 해마다 북쪽으로 올라가고 있어요.
    - id: s-6721-08
      speaker: Shopper
      english: That's a little scary, but these smell wonderful.
      korean: 좀 무서운 얘기네요. 그래도 향은 정말 좋아요.

- id: d-6722
  level: A2
  topic: Current Events
  title: One dollar more an hour
  voices: { Boss: female, Andy: male, Kofi: male-2 }
  sentences:
    - id: s-6722-00
      speaker: Andy
      english: Is it true that the minimum wage is going up?
      korean: 최저 임금 오른다는 거 진짜예요?
      notes:
        - phrase: minimum wage
          meaning: 최저 임금
          explanation: wage는 주로 시급, salary는 월급이나 연봉을 말해요.
    - id: s-6722-01
      speaker: Boss
      english: Yes, you'll get one dollar more an hour.
      korean: 네, 시간당 1달러씩 더 받을 거예요.
      notes:
        - phrase: an hour
          meaning: 시간당
          explanation: 여기서 an은 '~마다'라는 뜻으로 per와 같아요.
    - id: s-6722-02
      speaker: Kofi
      english: That's great! When does it start?
      korean: 잘됐네요! 언제부터예요?
    - id: s-6722-03
      speaker: Boss
      english: On the first of January.
      korean: 1월 1일부터요.
    - id: s-6722-04
      speaker: Andy
      english: You don't look very happy about it.
      korean: 사장님은 별로 안 기뻐 보이시네요.
    - id: s-6722-05
      speaker: Boss
      english: I'm happy for you, but this is a small shop.
      korean: 두 사람한테는 잘된 일인데, 우린 작은 가게잖아요.
      notes:
        - phrase: happy for you
          meaning: 잘돼서 기쁜
          explanation: 상대에게 생긴 좋은 일을 함께 기뻐할 때 for를 써요.
    - id: s-6722-06
      speaker: Kofi
      english: Are you going to cut our hours?
      korean: 저희 근무 시간 줄이실 거예요?
    - id: s-6722-07
      speaker: Boss
      english: No, but sandwiches will cost fifty cents more.
      korean: 아니요, 대신 샌드위치를 50센트 올릴 거예요.
    - id: s-6722-08
      speaker: Andy
      english: Some customers are going to complain.
      korean: 불평하는 손님들이 있겠네요.
    - id: s-6722-09
      speaker: Boss
      english: I know, so I'll put up a sign and explain.
      korean: 그렇겠죠. 그래서 안내문을 붙여서 설명할 거예요.

- id: d-6723
  level: A2
  topic: Current Events
  title: Watching the rocket go up
  voices: { Lucy: female, Ahmed: male }
  sentences:
    - id: s-6723-00
      speaker: Lucy
      english: Hurry up, the rocket takes off in one minute!
      korean: 빨리 와, 1분 뒤에 로켓 발사야!
      notes:
        - phrase: in one minute
          meaning: 1분 뒤에
          explanation: 지금부터 얼마 뒤인지는 after가 아니라 in으로 말해요.
    - id: s-6723-01
      speaker: Ahmed
      english: Didn't they try this last week?
      korean: 지난주에도 하지 않았어?
    - id: s-6723-02
      speaker: Lucy
      english: They put it off because of the wind.
      korean: 바람 때문에 미뤘어.
      notes:
        - phrase: put it off
          meaning: 미루다
          explanation: 세 단어가 이어져 '푸리로프'처럼 들려요.
    - id: s-6723-03
      speaker: Ahmed
      english: Are there any people inside?
      korean: 안에 사람도 탔어?
    - id: s-6723-04
      speaker: Lucy
      english: No, it's carrying a weather satellite.
      korean: 아니, 기상 위성을 싣고 가.
    - id: s-6723-05
      speaker: Ahmed
      english: That's a lot of money for a weather report.
      korean: 일기 예보 하나에 돈이 많이 드네.
    - id: s-6723-06
      speaker: Lucy
      english: It can find storms earlier and save lives.
      korean: 폭풍을 더 일찍 찾아서 사람을 살릴 수 있잖아.
    - id: s-6723-07
      speaker: Lucy
      english: Look, there it goes!
      korean: 봐, 올라간다!
      notes:
        - phrase: there it goes
          meaning: 저기 간다
          explanation: 무언가 눈앞에서 막 움직이기 시작할 때 외쳐요.
    - id: s-6723-08
      speaker: Ahmed
      english: Wow. Okay, turn up the sound.
      korean: 와. 알았어, 소리 좀 키워 봐.

- id: d-6724
  level: A2
  topic: Current Events
  title: One dinner, eleven containers
  voices: { Rob: male, Eunji: female }
  sentences:
    - id: s-6724-00
      speaker: Rob
      english: We ordered one dinner and got eleven plastic containers.
      korean: 저녁 한 끼 시켰는데 플라스틱 용기가 열한 개야.
    - id: s-6724-01
      speaker: Eunji
      english: At least we can recycle them.
      korean: 그래도 재활용은 되잖아.
    - id: s-6724-02
      speaker: Rob
      english: I read that most plastic never gets used again.
      korean: 플라스틱은 대부분 다시 안 쓰인다고 기사에서 봤어.
    - id: s-6724-03
      speaker: Eunji
      english: Then let's just eat out next time.
      korean: 그럼 다음엔 그냥 외식하자.
      notes:
        - phrase: eat out
          meaning: 외식하다
          explanation: 식당에서 먹는다는 뜻이에요. 야외에서 먹는 건 eat outside예요.

- id: d-6725
  level: A2
  topic: Current Events
  title: The animal shelters are full
  voices: { Host: female, Vet: male }
  sentences:
    - id: s-6725-00
      speaker: Host
      english: Why are animal shelters so full this summer?
      korean: 올여름 동물 보호소가 왜 이렇게 꽉 찼나요?
    - id: s-6725-01
      speaker: Vet
      english: Many people got a pet without thinking carefully.
      korean: 깊이 생각하지 않고 반려동물을 들인 분이 많아요.
      notes:
        - phrase: without thinking
          meaning: 생각 없이
          explanation: without 뒤에 동사가 오면 -ing 형태로 써요.
    - id: s-6725-02
      speaker: Vet
      english: Then the cute puppy grew up.
      korean: 그런데 귀엽던 강아지가 커 버린 거죠.
    - id: s-6725-03
      speaker: Host
      english: How many dogs do you have right now?
      korean: 지금 개가 몇 마리 있나요?
    - id: s-6725-04
      speaker: Vet
      english: We have room for sixty, but we have ninety.
      korean: 자리는 60마리분인데 90마리가 있어요.
      notes:
        - phrase: room for
          meaning: ~이 들어갈 자리
          explanation: 관사 없는 room은 방이 아니라 여유 공간이에요.
    - id: s-6725-05
      speaker: Vet
      english: Three of them sleep in my office.
      korean: 세 마리는 제 사무실에서 자요.
    - id: s-6725-06
      speaker: Host
      english: Some of our listeners can't have a dog.
      korean: 개를 키울 수 없는 청취자분들도 계신데요.
    - id: s-6725-07
      speaker: Host
      english: Is there another way to help?
      korean: 다르게 도울 방법이 있을까요?
    - id: s-6725-08
      speaker: Vet
      english: Sure, stop by and walk one for an hour.
      korean: 그럼요, 들러서 한 시간만 산책시켜 주세요.
      notes:
        - phrase: stop by
          meaning: 잠깐 들르다
          explanation: 부담 없는 짧은 방문을 말해요. drop by도 같은 뜻이에요.

- id: d-6726
  level: A2
  topic: Current Events
  title: A phone survey at dinnertime
  voices: { Caller: male, Ruth: female }
  sentences:
    - id: s-6726-00
      speaker: Caller
      english: Good evening, we're doing a short survey about the city.
      korean: 안녕하세요, 시정에 관한 간단한 여론 조사 중입니다.
    - id: s-6726-01
      speaker: Ruth
      english: I'm cooking, so please make it quick.
      korean: 요리 중이니까 빨리 해 주세요.
      notes:
        - phrase: make it quick
          meaning: 짧게 끝내다
          explanation: 시간이 없으니 용건만 말해 달라는 뜻이에요.
    - id: s-6726-02
      speaker: Caller
      english: Is the mayor doing a good job?
      korean: 시장이 일을 잘하고 있다고 보십니까?
    - id: s-6726-03
      speaker: Ruth
      english: Well, the parks are cleaner, but the roads are worse.
      korean: 글쎄요, 공원은 깨끗해졌는데 도로는 더 나빠졌어요.
    - id: s-6726-04
      speaker: Caller
      english: I'm afraid I can only write yes or no.
      korean: 죄송하지만 예, 아니요로만 적을 수 있습니다.
      notes:
        - phrase: I'm afraid
          meaning: 죄송하지만
          explanation: 무섭다는 뜻이 아니라 곤란한 말을 부드럽게 꺼내는 표현이에요.
    - id: s-6726-05
      speaker: Ruth
      english: But life isn't that simple.
      korean: 세상일이 그렇게 단순하지 않잖아요.
      notes:
        - phrase: that simple
          meaning: 그렇게 단순한
          explanation: 부정문에서 that은 '그 정도로'라는 뜻으로 형용사를 꾸며요.
    - id: s-6726-06
      speaker: Caller
      english: Should I skip this question, then?
      korean: 그럼 이 문항은 넘어갈까요?
    - id: s-6726-07
      speaker: Ruth
      english: Yes. How many more are there?
      korean: 네. 몇 개나 더 있어요?
    - id: s-6726-08
      speaker: Caller
      english: Only thirty-nine.
      korean: 서른아홉 개만 더 하시면 됩니다.
    - id: s-6726-09
      speaker: Ruth
      english: Oh dear, I think my rice is burning.
      korean: 어머나, 밥이 타는 것 같네요.

- id: d-6727
  level: A2
  topic: Current Events
  title: So many people live alone
  voices: { Colin: male, Dara: female }
  sentences:
    - id: s-6727-00
      speaker: Colin
      english: One in three homes here has only one person.
      korean: 여기는 세 집 중 한 집이 1인 가구래.
      notes:
        - phrase: One in three
          meaning: 셋 중 하나
          explanation: 뉴스에서 비율을 말할 때 자주 나와요. one out of three도 같아요.
    - id: s-6727-01
      speaker: Dara
      english: Then why do stores sell such big watermelons?
      korean: 그런데 마트는 왜 그렇게 큰 수박만 팔아?
    - id: s-6727-02
      speaker: Colin
      english: Buy one, and I'll take half.
      korean: 하나 사, 내가 반 가져갈게.

- id: d-6728
  level: A2
  topic: Current Events
  title: No children's doctor in town
  voices: { Ana: female, Official: male, Phil: male-2 }
  sentences:
    - id: s-6728-00
      speaker: Official
      english: Next, we'll hear from the parents.
      korean: 다음으로 부모님들 말씀을 듣겠습니다.
    - id: s-6728-01
      speaker: Ana
      english: Our only children's doctor retired in March.
      korean: 하나뿐이던 소아과 선생님이 3월에 은퇴하셨어요.
    - id: s-6728-02
      speaker: Ana
      english: Last week my son had a high fever.
      korean: 지난주에 제 아들이 열이 많이 났어요.
    - id: s-6728-03
      speaker: Ana
      english: We drove ninety minutes in the middle of the night.
      korean: 한밤중에 차로 90분을 갔어요.
    - id: s-6728-04
      speaker: Official
      english: I'm sorry to hear that. Is he okay now?
      korean: 고생하셨네요. 아이는 지금 괜찮습니까?
      notes:
        - phrase: sorry to hear that
          meaning: 안타깝네요
          explanation: 사과가 아니라 안 좋은 소식에 마음을 전하는 말이에요.
    - id: s-6728-05
      speaker: Ana
      english: He is, but we were lucky.
      korean: 네, 하지만 운이 좋았던 거죠.
    - id: s-6728-06
      speaker: Phil
      english: The same thing happened to us.
      korean: 저희도 똑같은 일을 겪었습니다.
    - id: s-6728-07
      speaker: Phil
      english: What is the town doing about it?
      korean: 군에서는 어떤 대책을 세우고 있습니까?
      notes:
        - phrase: doing about it
          meaning: 그 일에 조치를 취하는
          explanation: do something about은 문제를 해결하려고 손을 쓴다는 뜻이에요.
    - id: s-6728-08
      speaker: Official
      english: We're looking for a new doctor.
      korean: 새 의사를 찾고 있습니다.
    - id: s-6728-09
      speaker: Official
      english: So far, nobody wants the job.
      korean: 아직까지는 오겠다는 분이 없습니다.
      notes:
        - phrase: So far
          meaning: 지금까지는
          explanation: 앞으로는 달라질 수 있다는 여지를 남겨요.
    - id: s-6728-10
      speaker: Phil
      english: Did you offer more money?
      korean: 급여를 더 주겠다고 해 보셨나요?
    - id: s-6728-11
      speaker: Official
      english: Yes, and a free house, too.
      korean: 네, 집도 무료로 드린다고 했습니다.
    - id: s-6728-12
      speaker: Official
      english: Small towns everywhere have the same problem.
      korean: 작은 지역은 어디나 사정이 같습니다.
    - id: s-6728-13
      speaker: Ana
      english: Why don't we share a doctor with the next town?
      korean: 옆 지역과 의사 한 분을 같이 모시면 어때요?
      notes:
        - phrase: Why don't we
          meaning: ~하면 어때요
          explanation: 이유를 묻는 게 아니라 함께 하자는 제안이에요.
    - id: s-6728-14
      speaker: Phil
      english: Two days a week is better than nothing.
      korean: 일주일에 이틀이라도 없는 것보단 낫죠.
      notes:
        - phrase: better than nothing
          meaning: 없는 것보다 나은
          explanation: 만족스럽진 않아도 받아들일 만할 때 써요.
    - id: s-6728-15
      speaker: Official
      english: That might work. I'll call them tomorrow.
      korean: 그건 될 수도 있겠네요. 내일 연락해 보겠습니다.
    - id: s-6728-16
      speaker: Ana
      english: Good. We'll be back next month to ask.
      korean: 좋아요. 다음 달에 다시 와서 여쭤볼게요.

- id: d-6729
  level: A2
  topic: Current Events
  title: Should we stop changing the clocks?
  voices: { Gwen: female, Ivan: male }
  sentences:
    - id: s-6729-00
      speaker: Gwen
      english: They're talking about ending daylight saving time again.
      korean: 서머타임 없애자는 얘기가 또 나오네.
      notes:
        - phrase: daylight saving time
          meaning: 서머타임
          explanation: 미국에서 summer time이라고 하면 그냥 여름철로 알아들어요.
    - id: s-6729-01
      speaker: Ivan
      english: They say that every year, and nothing changes.
      korean: 매년 그러는데 바뀌는 건 없잖아.
    - id: s-6729-02
      speaker: Gwen
      english: Well, the clocks do.
      korean: 뭐, 시계는 바뀌지.

- id: d-6730
  level: A2
  topic: Current Events
  title: Where did the squid go?
  voices: { Captain: female, Nick: male }
  sentences:
    - id: s-6730-00
      speaker: Nick
      english: How was the fishing last night?
      korean: 어젯밤 조업은 어땠어요?
    - id: s-6730-01
      speaker: Captain
      english: Terrible. We only caught two boxes of squid.
      korean: 형편없었어요. 오징어를 겨우 두 상자 잡았어요.
    - id: s-6730-02
      speaker: Captain
      english: Ten years ago, we filled the whole boat.
      korean: 10년 전에는 배를 가득 채웠는데요.
    - id: s-6730-03
      speaker: Nick
      english: I saw something about that on the news.
      korean: 뉴스에서 그런 얘기 본 적 있어요.
    - id: s-6730-04
      speaker: Nick
      english: Is it because the sea is warmer?
      korean: 바다가 따뜻해져서 그런가요?
      notes:
        - phrase: Is it because
          meaning: ~ 때문인가요
          explanation: 짐작한 이유가 맞는지 확인할 때 뒤에 문장을 붙여요.
    - id: s-6730-05
      speaker: Captain
      english: Mostly, yes. They went north to find colder water.
      korean: 주로 그렇죠. 찬물을 찾아 북쪽으로 갔어요.
    - id: s-6730-06
      speaker: Nick
      english: Can't you follow them?
      korean: 따라가면 안 돼요?
    - id: s-6730-07
      speaker: Captain
      english: It's too far. It's not worth it.
      korean: 너무 멀어요. 수지가 안 맞아요.
      notes:
        - phrase: not worth it
          meaning: 그만한 가치가 없는
          explanation: 들이는 돈이나 수고에 비해 얻는 게 적을 때 써요.
    - id: s-6730-08
      speaker: Nick
      english: Then I'll have to change my menu.
      korean: 그럼 저희 식당 메뉴를 바꿔야겠네요.
      notes:
        - phrase: I'll have to
          meaning: ~해야겠다
          explanation: 상황 때문에 어쩔 수 없이 하게 될 일을 말해요.
