- id: d-6800
  level: B1
  topic: Current Events
  title: Only the headline
  voices: { Vince: male, Harper: female }
  sentences:
    - id: s-6800-00
      speaker: Vince
      english: According to this headline, chocolate is better for you than exercise.
      korean: 이 기사 제목을 보면 초콜릿이 운동보다 몸에 좋대.
      notes:
        - phrase: According to
          meaning: ~에 따르면
          explanation: 정보의 출처를 밝힐 때 써요. 내 의견에는 according to me 대신 in my opinion을 써요.
    - id: s-6800-01
      speaker: Harper
      english: If you'd read past the headline, you'd know the study was on mice.
      korean: 제목 말고 본문도 읽었으면 쥐 실험이라는 걸 알 텐데.

- id: d-6801
  level: B1
  topic: Current Events
  title: Teachers can't afford to live here
  voices: { Parent: male, Principal: female }
  sentences:
    - id: s-6801-00
      speaker: Parent
      english: Is it true that four teachers are leaving this year?
      korean: 올해 선생님 네 분이 그만두신다는 게 사실인가요?
    - id: s-6801-01
      speaker: Principal
      english: I'm afraid so, and none of them wanted to go.
      korean: 안타깝지만 그렇습니다. 떠나고 싶어 한 분은 없었어요.
      notes:
        - phrase: I'm afraid so
          meaning: 안타깝게도 그래요
          explanation: 상대가 반기지 않을 Yes예요. 반대는 I'm afraid not이에요.
    - id: s-6801-02
      speaker: Principal
      english: Rents around here have almost doubled in six years.
      korean: 이 근처 집세가 6년 만에 거의 두 배가 됐거든요.
    - id: s-6801-03
      speaker: Parent
      english: I've read about that, but I never thought about the school.
      korean: 기사는 봤는데 학교 생각은 못 했네요.
    - id: s-6801-04
      speaker: Principal
      english: Our science teacher has been driving two hours each way.
      korean: 과학 선생님은 그동안 편도 두 시간을 운전해서 다니셨어요.
      notes:
        - phrase: each way
          meaning: 편도로
          explanation: 갈 때와 올 때 각각 그만큼 든다는 뜻으로 시간이나 요금 뒤에 붙여요.
    - id: s-6801-05
      speaker: Parent
      english: And I was so happy when my house went up in value.
      korean: 저는 집값 올랐다고 좋아만 했는데요.
    - id: s-6801-06
      speaker: Principal
      english: Nurses and bus drivers are being priced out, too.
      korean: 간호사와 버스 기사들도 집값에 밀려나고 있어요.
      notes:
        - phrase: priced out
          meaning: 값이 올라 밀려난
          explanation: 비용을 감당하지 못해 동네나 시장을 떠나게 됐다는 뜻으로 부동산 기사에 자주 나와요.
    - id: s-6801-07
      speaker: Parent
      english: Is there anything parents can do about it?
      korean: 학부모들이 할 수 있는 일이 있을까요?
    - id: s-6801-08
      speaker: Principal
      english: If you know anyone with an empty apartment, send them to me.
      korean: 빈집 가진 분을 아시면 저한테 소개해 주세요.

- id: d-6802
  level: B1
  topic: Current Events
  title: It sounded just like my daughter
  voices: { Warren: male, Officer: female }
  sentences:
    - id: s-6802-00
      speaker: Warren
      english: My daughter called me in tears and asked for money.
      korean: 딸이 울면서 전화해서 돈을 보내 달라고 했어요.
    - id: s-6802-01
      speaker: Warren
      english: But it turned out she was in class the whole time.
      korean: 그런데 알고 보니 딸은 그동안 계속 수업 중이었어요.
      notes:
        - phrase: it turned out
          meaning: 알고 보니
          explanation: 나중에 드러난 뜻밖의 사실을 전할 때 문장 앞에 붙여요.
    - id: s-6802-02
      speaker: Officer
      english: We've had a dozen reports like that this month.
      korean: 이번 달에만 그런 신고가 열 건 넘게 들어왔어요.
    - id: s-6802-03
      speaker: Warren
      english: I don't understand. It sounded exactly like her.
      korean: 이해가 안 돼요. 딸 목소리랑 똑같았거든요.
    - id: s-6802-04
      speaker: Officer
      english: They can copy a voice from a short video online.
      korean: 인터넷에 있는 짧은 영상만으로도 목소리를 복제할 수 있어요.
    - id: s-6802-05
      speaker: Warren
      english: I always thought I'd never fall for something like this.
      korean: 저는 이런 데 절대 안 속을 줄 알았어요.
      notes:
        - phrase: fall for
          meaning: ~에 속아 넘어가다
          explanation: 뒤에 거짓말이나 수법이 오면 '속다', 사람이 오면 '반하다'예요.
    - id: s-6802-06
      speaker: Officer
      english: Any parent would panic, so don't blame yourself.
      korean: 부모라면 누구나 당황하죠. 자책하지 마세요.
    - id: s-6802-07
      speaker: Warren
      english: How am I supposed to tell the difference next time?
      korean: 다음번엔 대체 어떻게 구별하죠?
      notes:
        - phrase: tell the difference
          meaning: 구별하다
          explanation: 이때 tell은 '말하다'가 아니라 '가려내다'예요.
    - id: s-6802-08
      speaker: Officer
      english: Hang up and call her back on her own number.
      korean: 일단 끊고 따님 번호로 직접 다시 거세요.
    - id: s-6802-09
      speaker: Officer
      english: And agree on a secret word that only your family knows.
      korean: 그리고 가족만 아는 암호를 하나 정해 두세요.

- id: d-6803
  level: B1
  topic: Current Events
  title: Who pays for the news?
  voices: { Gabe: male, Minji: female }
  sentences:
    - id: s-6803-00
      speaker: Gabe
      english: I can't read the article you sent because it's behind a paywall.
      korean: 네가 보낸 기사 유료라서 못 읽겠어.
      notes:
        - phrase: behind a paywall
          meaning: 유료 구독자만 볼 수 있는
          explanation: 결제라는 벽 뒤에 글이 있다는 표현이라 behind를 써요.
    - id: s-6803-01
      speaker: Minji
      english: That reporter spent six months on it, and somebody has to pay her.
      korean: 그 기자가 6개월 취재한 건데, 누군가는 월급을 줘야지.
    - id: s-6803-02
      speaker: Gabe
      english: Sure, but all the made-up stuff is free.
      korean: 그렇긴 한데, 지어낸 얘기들은 다 공짜잖아.
      notes:
        - phrase: made-up
          meaning: 지어낸
          explanation: 이야기를 꾸며 낸다는 make up에서 나온 형용사예요.
    - id: s-6803-03
      speaker: Minji
      english: Which is exactly why it spreads so fast.
      korean: 그러니까 그런 게 그렇게 빨리 퍼지는 거야.

- id: d-6804
  level: B1
  topic: Current Events
  title: The right to fix your own things
  voices: { Lorna: female, Teddy: male }
  sentences:
    - id: s-6804-00
      speaker: Teddy
      english: The company told me it would be cheaper to buy a new vacuum.
      korean: 회사에서는 청소기를 새로 사는 게 더 싸대요.
    - id: s-6804-01
      speaker: Lorna
      english: They always say that, but only the battery has worn out.
      korean: 늘 그렇게 말하죠. 근데 배터리만 수명이 다한 거예요.
      notes:
        - phrase: worn out
          meaning: 닳아서 못 쓰게 된
          explanation: 오래 써서 수명이 다한 것을 말해요. 사람에게 쓰면 녹초가 됐다는 뜻이에요.
    - id: s-6804-02
      speaker: Teddy
      english: So can you just put in a new one?
      korean: 그럼 새 배터리만 넣어 주실 수 있어요?
    - id: s-6804-03
      speaker: Lorna
      english: I could if they were willing to sell me the part.
      korean: 그쪽에서 부품을 팔아 주기만 하면 할 수 있죠.
      notes:
        - phrase: willing to
          meaning: ~할 의향이 있는
          explanation: 간절히 원한다기보다 마다하지 않는다는 뜻이에요.
    - id: s-6804-04
      speaker: Teddy
      english: Wait, are they even allowed to refuse?
      korean: 잠깐, 안 팔아도 되는 거예요?
    - id: s-6804-05
      speaker: Lorna
      english: For now, yes, but the state is voting on a repair law.
      korean: 아직은요. 그런데 주에서 수리권 법안을 표결할 거예요.
    - id: s-6804-06
      speaker: Lorna
      english: If it passes, they'll have to sell parts for seven years.
      korean: 통과되면 7년 동안은 부품을 팔아야 해요.
      notes:
        - phrase: If it passes
          meaning: 통과되면
          explanation: 우리말은 '통과되다'지만 영어는 법안을 주어로 능동형을 써도 돼요.
    - id: s-6804-07
      speaker: Teddy
      english: What's their reason for being against it?
      korean: 회사들은 무슨 이유로 반대해요?
    - id: s-6804-08
      speaker: Lorna
      english: Safety, they say, though I've been doing this for thirty years.
      korean: 안전 때문이래요. 제가 이 일만 30년을 했는데도요.
    - id: s-6804-09
      speaker: Teddy
      english: Then I'll hold on to it and use a broom until the vote.
      korean: 그럼 안 버리고 표결 때까지 빗자루로 버텨 볼게요.

- id: d-6805
  level: B1
  topic: Current Events
  title: Paying to drive downtown
  voices: { Rider: female, Driver: male }
  sentences:
    - id: s-6805-00
      speaker: Rider
      english: I've never gotten across downtown this fast before.
      korean: 도심을 이렇게 빨리 지나온 건 처음이에요.
    - id: s-6805-01
      speaker: Driver
      english: That's because it costs ten dollars to drive in now.
      korean: 이제 차 갖고 들어오려면 10달러를 내야 해서 그래요.
    - id: s-6805-02
      speaker: Rider
      english: I guess you taxi drivers aren't too happy about that.
      korean: 택시 기사님들은 별로 안 반기시겠네요.
    - id: s-6805-03
      speaker: Driver
      english: I was dead set against it when they announced it.
      korean: 발표했을 땐 저도 결사반대였죠.
      notes:
        - phrase: dead set against
          meaning: 결사반대하는
          explanation: dead는 '완전히'라는 강조예요. 마음을 바꿀 생각이 없다는 느낌이에요.
    - id: s-6805-04
      speaker: Driver
      english: But with less traffic, I get five more trips a day.
      korean: 그런데 길이 덜 막히니까 하루에 손님을 다섯 번 더 태워요.
    - id: s-6805-05
      speaker: Rider
      english: So you've changed your mind?
      korean: 그럼 생각이 바뀌신 거예요?
      notes:
        - phrase: changed your mind
          meaning: 생각을 바꿨다
          explanation: 의견이나 결정을 바꿀 때는 thought가 아니라 mind를 써요.
    - id: s-6805-06
      speaker: Driver
      english: Partly, but my brother's a plumber, and he's still angry.
      korean: 반쯤은요. 배관 일 하는 제 동생은 아직도 화가 나 있어요.
    - id: s-6805-07
      speaker: Driver
      english: He can't exactly take a bathtub on the subway.
      korean: 욕조를 들고 지하철을 탈 수는 없잖아요.
      notes:
        - phrase: can't exactly
          meaning: ~할 수는 없는 노릇이다
          explanation: 누가 봐도 불가능한 일을 살짝 비꼬아 말할 때 써요.
    - id: s-6805-08
      speaker: Rider
      english: True, there should be a discount for people like him.
      korean: 그러네요, 그런 분들은 할인을 해 줘야겠어요.

- id: d-6806
  level: B1
  topic: Current Events
  title: Dad won't leave before the hurricane
  voices: { Carla: female, Dad: male }
  sentences:
    - id: s-6806-00
      speaker: Carla
      english: Dad, they've ordered everyone on the coast to leave by six.
      korean: 아빠, 해안 주민은 전부 6시까지 대피하라는 명령이 나왔어요.
    - id: s-6806-01
      speaker: Dad
      english: I've lived through nine hurricanes in this house.
      korean: 이 집에서 허리케인을 아홉 번이나 겪었다.
      notes:
        - phrase: lived through
          meaning: 겪어 냈다
          explanation: 전쟁이나 재해처럼 힘든 시기를 직접 견뎠을 때 써요.
    - id: s-6806-02
      speaker: Carla
      english: This one got much stronger overnight, and it's heading straight for you.
      korean: 이번 건 밤새 훨씬 세졌고 아빠 쪽으로 곧장 가고 있어요.
    - id: s-6806-03
      speaker: Dad
      english: They said that last time, and all I lost was a chair.
      korean: 지난번에도 그러더니 의자 하나 날아간 게 다였어.
    - id: s-6806-04
      speaker: Carla
      english: They're saying the water could rise ten feet.
      korean: 물이 10피트까지 차오를 수 있대요.
    - id: s-6806-05
      speaker: Dad
      english: Those weather people always make a big deal out of everything.
      korean: 날씨 방송하는 사람들은 늘 호들갑이야.
      notes:
        - phrase: make a big deal
          meaning: 호들갑을 떨다
          explanation: 별것 아닌 일을 크게 만든다는 뜻이에요. 대상은 out of 뒤에 붙여요.
    - id: s-6806-06
      speaker: Carla
      english: If you get into trouble, nobody will be able to reach you.
      korean: 무슨 일이 생겨도 아무도 구하러 못 가요.
    - id: s-6806-07
      speaker: Dad
      english: I've got plenty of water and a box of candles.
      korean: 물도 넉넉하고 양초도 한 상자 있다.
    - id: s-6806-08
      speaker: Carla
      english: Have the neighbors left yet?
      korean: 이웃분들은 벌써 떠났어요?
    - id: s-6806-09
      speaker: Dad
      english: Most of them drove off this morning.
      korean: 대부분 오늘 아침에 차 타고 갔지.
    - id: s-6806-10
      speaker: Carla
      english: Then what's really keeping you there?
      korean: 그럼 진짜 뭐 때문에 안 가시는 거예요?
      notes:
        - phrase: keeping you there
          meaning: 거기 붙잡아 두는
          explanation: Why 대신 What을 주어로 하면 사람보다 원인에 초점이 가요.
    - id: s-6806-11
      speaker: Dad
      english: The shelter won't take pets, and I'm not leaving Buster behind.
      korean: 대피소에서 동물은 안 받아 준다잖니. 버스터를 두고는 못 간다.
    - id: s-6806-12
      speaker: Carla
      english: Why didn't you say so in the first place?
      korean: 왜 진작 말씀 안 하셨어요?
      notes:
        - phrase: in the first place
          meaning: 애초에
          explanation: 문장 끝에 붙여 처음부터 그랬어야 했다는 답답함을 나타내요.
    - id: s-6806-13
      speaker: Carla
      english: The one at the high school allows dogs now.
      korean: 고등학교에 있는 대피소는 이제 개도 받아 줘요.
    - id: s-6806-14
      speaker: Dad
      english: Are you sure, or are you just saying that?
      korean: 확실한 거냐, 그냥 하는 소리냐?
      notes:
        - phrase: just saying that
          meaning: 그냥 하는 말인
          explanation: 달래거나 기분을 맞추려는 빈말인지 물을 때 써요.
    - id: s-6806-15
      speaker: Carla
      english: I'm looking at the county's list right now.
      korean: 지금 카운티에서 낸 목록을 보고 있어요.
    - id: s-6806-16
      speaker: Dad
      english: All right, give me half an hour to pack his food.
      korean: 알았다, 이 녀석 사료 챙기게 30분만 다오.
    - id: s-6806-17
      speaker: Carla
      english: Pack your pills, too, and call me from the car.
      korean: 아빠 약도 챙기시고 차에 타면 전화하세요.

- id: d-6807
  level: B1
  topic: Current Events
  title: A roommate who is eighty-two
  voices: { Reporter: male, Agnes: female, Dongmin: male-2 }
  sentences:
    - id: s-6807-00
      speaker: Reporter
      english: How did a college student end up living with you?
      korean: 어떻게 대학생과 함께 사시게 됐나요?
    - id: s-6807-01
      speaker: Agnes
      english: The city has a program that matches students with older people.
      korean: 시에서 학생과 노인을 연결해 주는 사업을 하거든요.
    - id: s-6807-02
      speaker: Agnes
      english: I had three empty bedrooms and nobody to talk to.
      korean: 빈방은 셋인데 말 상대는 없었어요.
      notes:
        - phrase: nobody to talk to
          meaning: 말 상대가 없는
          explanation: talk to someone에서 온 말이라 끝의 to를 빠뜨리면 안 돼요.
    - id: s-6807-03
      speaker: Dongmin
      english: And I couldn't find anything I could afford near campus.
      korean: 저는 학교 근처에서 형편에 맞는 방을 못 찾았고요.
    - id: s-6807-04
      speaker: Reporter
      english: What do you do in return for the low rent?
      korean: 집세가 싼 대신 무슨 일을 하시나요?
      notes:
        - phrase: in return for
          meaning: ~의 대가로
          explanation: 받은 것에 대한 보답이나 교환 조건을 말해요.
    - id: s-6807-05
      speaker: Dongmin
      english: I take out the trash, and we have dinner twice a week.
      korean: 쓰레기를 내놓고, 일주일에 두 번 저녁을 같이 먹어요.
    - id: s-6807-06
      speaker: Reporter
      english: Has it been hard to get used to each other?
      spoken: Has it been hard to get yoost to each other?
      korean: 서로 적응하기 힘들진 않으셨어요?
      notes:
        - phrase: get used to
          meaning: ~에 익숙해지다
          explanation: 여기서 to는 전치사라 뒤에 명사나 -ing가 와요.
    - id: s-6807-07
      speaker: Dongmin
      english: Well, there's been a problem with noise late at night.
      korean: 음, 밤늦게 소음 문제가 좀 있었어요.
    - id: s-6807-08
      speaker: Agnes
      english: I've told my poker friends to keep it down during his exams.
      korean: 시험 기간엔 조용히 하라고 내 포커 친구들한테 말해 뒀어요.

- id: d-6808
  level: B1
  topic: Current Events
  title: A translator in the age of AI
  voices: { Noor: female, Stefan: male }
  sentences:
    - id: s-6808-00
      speaker: Stefan
      english: I keep reading that AI is taking over translation jobs.
      korean: AI가 번역 일을 대체하고 있다는 기사가 자꾸 보이더라.
      notes:
        - phrase: taking over
          meaning: 넘겨받는, 차지하는
          explanation: 남이 하던 일이나 자리를 대신 맡게 될 때 써요.
    - id: s-6808-01
      speaker: Stefan
      english: Has it actually affected you?
      korean: 너한테도 실제로 영향이 있어?
    - id: s-6808-02
      speaker: Noor
      english: I've lost about half my clients in the last two years.
      korean: 지난 2년 사이에 거래처가 절반쯤 끊겼어.
    - id: s-6808-03
      speaker: Noor
      english: The rest mostly pay me to check what the machine wrote.
      korean: 나머지도 주로 기계가 쓴 걸 검토하는 일을 맡겨.
    - id: s-6808-04
      speaker: Stefan
      english: At least that sounds easier than starting from scratch.
      korean: 그래도 처음부터 하는 것보단 쉬울 것 같은데.
      notes:
        - phrase: from scratch
          meaning: 맨 처음부터
          explanation: 아무것도 없는 데서 시작한다는 뜻으로 요리에도 자주 써요.
    - id: s-6808-05
      speaker: Noor
      english: You'd think so, but the mistakes look perfectly natural.
      korean: 그럴 것 같지? 근데 틀린 문장도 너무 자연스러워 보여.
      notes:
        - phrase: You'd think so
          meaning: 그럴 것 같지만
          explanation: 상대의 짐작이 그럴듯해도 실제는 다를 때 but과 함께 써요.
    - id: s-6808-06
      speaker: Noor
      english: Last week it got a safety warning completely backward.
      korean: 지난주엔 안전 경고문을 완전히 반대로 옮겨 놨더라.
    - id: s-6808-07
      speaker: Stefan
      english: That's scary. Are you thinking of changing careers?
      korean: 무섭다. 직업 바꿀 생각도 있어?
    - id: s-6808-08
      speaker: Noor
      english: I've started training to interpret in court.
      korean: 법정 통역 교육을 받기 시작했어.
    - id: s-6808-09
      speaker: Noor
      english: They still want someone there who can take responsibility.
      korean: 거긴 아직 책임질 수 있는 사람을 원하거든.

- id: d-6809
  level: B1
  topic: Current Events
  title: Should cafés keep children out?
  voices: { Yujin: female, Mark: male }
  sentences:
    - id: s-6809-00
      speaker: Mark
      english: Why are people arguing online about that café's sign?
      korean: 그 카페 안내문 갖고 인터넷에서 왜들 싸우는 거야?
    - id: s-6809-01
      speaker: Yujin
      english: It says children under ten aren't allowed in.
      korean: 열 살 미만 어린이는 못 들어온다고 써 놨거든.
    - id: s-6809-02
      speaker: Yujin
      english: Lots of places do that now, and it's become a hot topic.
      korean: 요즘 그런 데가 많아서 논란이 뜨거워.
      notes:
        - phrase: a hot topic
          meaning: 뜨거운 화제
          explanation: 우리가 말하는 '핫이슈'는 영어로 hot topic이 더 흔해요.
    - id: s-6809-03
      speaker: Mark
      english: To be honest, a quiet café sounds pretty good to me.
      korean: 솔직히 난 조용한 카페 괜찮은 것 같은데.
    - id: s-6809-04
      speaker: Yujin
      english: I thought so, too, until we were turned away with my nephew.
      korean: 나도 그랬어. 조카 데리고 갔다가 문 앞에서 거절당하기 전까진.
      notes:
        - phrase: turned away
          meaning: 입장을 거절당한
          explanation: 찾아온 사람을 들이지 않고 돌려보내는 것을 말해요.
    - id: s-6809-05
      speaker: Yujin
      english: He asked me what he had done wrong.
      korean: 조카가 자기가 뭘 잘못했냐고 묻더라.
    - id: s-6809-06
      speaker: Mark
      english: That's sad, but owners get blamed if a kid gets burned.
      korean: 그건 마음 아프다. 근데 애가 데기라도 하면 주인이 책임을 지잖아.
    - id: s-6809-07
      speaker: Yujin
      english: Then make a rule against running, not against being six.
      korean: 그럼 뛰는 걸 금지해야지, 여섯 살인 걸 금지할 게 아니라.
    - id: s-6809-08
      speaker: Mark
      english: Fair enough, I hadn't thought about it from the child's side.
      korean: 일리 있네. 아이 입장에서는 생각 못 해 봤어.
      notes:
        - phrase: Fair enough
          meaning: 일리 있네
          explanation: 상대의 설명을 듣고 수긍하며 한발 물러설 때 써요.

- id: d-6810
  level: B1
  topic: Current Events
  title: Another data leak
  voices: { Renee: female, Paolo: male }
  sentences:
    - id: s-6810-00
      speaker: Renee
      english: Another company has leaked the personal information of millions of customers.
      korean: 또 어떤 회사에서 고객 수백만 명의 개인 정보가 유출됐대.
    - id: s-6810-01
      speaker: Paolo
      english: Let me guess, they take our privacy very seriously.
      korean: 안 봐도 뻔해. 개인 정보 보호를 매우 중요하게 생각한다고 했겠지.
      notes:
        - phrase: Let me guess
          meaning: 내가 맞혀 볼게
          explanation: 뻔한 답을 상대보다 먼저 말하며 비꼴 때 자주 써요.
    - id: s-6810-02
      speaker: Renee
      english: Word for word, and they're offering a five-dollar coupon.
      korean: 토씨 하나 안 틀렸어. 5달러 쿠폰도 준대.
      notes:
        - phrase: Word for word
          meaning: 한 글자도 안 틀리고
          explanation: 남의 말을 그대로 옮겼다는 뜻이에요. 직역을 가리키기도 해요.
    - id: s-6810-03
      speaker: Paolo
      english: Nothing will change until the fines actually hurt.
      korean: 과징금이 진짜 아플 정도가 되기 전엔 안 바뀔 거야.

- id: d-6811
  level: B1
  topic: Current Events
  title: The only green lawn on the street
  voices: { Inspector: female, Gordon: male }
  sentences:
    - id: s-6811-00
      speaker: Inspector
      english: Sir, are you aware that we're in the third year of a drought?
      korean: 선생님, 가뭄이 3년째인 건 알고 계시죠?
      notes:
        - phrase: drought
          meaning: 가뭄
          explanation: gh는 소리가 없고 out과 운이 맞는 '드라우트'예요.
    - id: s-6811-01
      speaker: Gordon
      english: Of course, I've been taking very short showers.
      korean: 그럼요, 샤워도 아주 짧게 하고 있어요.
    - id: s-6811-02
      speaker: Inspector
      english: Then how come yours is the only green lawn on the street?
      korean: 그런데 어째서 이 골목에서 선생님 댁 잔디만 파랗죠?
      notes:
        - phrase: how come
          meaning: 어째서
          explanation: why와 달리 뒤에 주어와 동사가 평서문 순서로 와요.
    - id: s-6811-03
      speaker: Gordon
      english: I guess I've just been lucky with the soil.
      korean: 흙이 좋아서 그런가 보죠.
    - id: s-6811-04
      speaker: Inspector
      english: Your meter shows heavy use at three every morning.
      spoken: Your meter shows heavy yooss at three every morning.
      korean: 계량기를 보면 매일 새벽 3시에 물을 많이 쓰시던데요.
    - id: s-6811-05
      speaker: Gordon
      english: All right, but the golf course uses far more than I do.
      korean: 알았어요. 하지만 골프장은 저보다 훨씬 많이 쓰잖아요.
    - id: s-6811-06
      speaker: Inspector
      english: They've had to cut back, too, like everybody else.
      korean: 거기도 다른 분들처럼 사용량을 줄여야 했어요.
      notes:
        - phrase: cut back
          meaning: (사용을) 줄이다
          explanation: 줄이는 대상을 말하려면 cut back on water처럼 on을 붙여요.
    - id: s-6811-07
      speaker: Inspector
      english: This is a warning, but next time it'll be two hundred dollars.
      korean: 이번엔 경고지만 다음엔 과태료가 200달러예요.
    - id: s-6811-08
      speaker: Gordon
      english: Fine, I'll turn off the sprinklers today.
      korean: 알겠어요, 오늘 스프링클러를 끌게요.

- id: d-6812
  level: B1
  topic: Current Events
  title: Who will pick the strawberries?
  voices: { Reporter: male, Farmer: female }
  sentences:
    - id: s-6812-00
      speaker: Reporter
      english: How much do you depend on workers from other countries?
      korean: 외국인 근로자에게 얼마나 의존하고 계신가요?
    - id: s-6812-01
      speaker: Farmer
      english: Without them, these strawberries would rot in the field.
      korean: 그분들이 없으면 이 딸기는 밭에서 다 썩을 거예요.
      notes:
        - phrase: Without them
          meaning: 그들이 없다면
          explanation: if절 없이도 would와 함께 가정을 나타내요.
    - id: s-6812-02
      speaker: Reporter
      english: Have you tried hiring people from the area?
      korean: 지역 주민을 고용해 보시진 않았나요?
    - id: s-6812-03
      speaker: Farmer
      english: I advertised for two months, and three people showed up.
      korean: 두 달 동안 구인 광고를 냈는데 세 명 왔어요.
      notes:
        - phrase: showed up
          meaning: 나타났다
          explanation: 오기로 한 자리에 실제로 모습을 보였다는 뜻이에요.
    - id: s-6812-04
      speaker: Reporter
      english: Some would say you should simply pay more.
      korean: 임금을 더 주면 되지 않느냐는 분들도 있을 텐데요.
    - id: s-6812-05
      speaker: Farmer
      english: They have a point, but would they pay double for the fruit?
      korean: 일리는 있지만, 그분들이 딸기값을 두 배로 낼까요?
    - id: s-6812-06
      speaker: Reporter
      english: There have also been reports of poor housing on some farms.
      korean: 일부 농장은 숙소가 열악하다는 보도도 있었습니다.
    - id: s-6812-07
      speaker: Farmer
      english: Those reports are true, and those farms should be shut down.
      korean: 사실이에요. 그런 농장은 문 닫게 해야 해요.
      notes:
        - phrase: shut down
          meaning: 폐쇄하다
          explanation: 그날 영업을 마치는 close와 달리 운영 자체를 멈추게 한다는 느낌이에요.
    - id: s-6812-08
      speaker: Farmer
      english: Go see ours, and ask the workers when I'm not around.
      korean: 저희 숙소에 가 보시고, 저 없을 때 직원들한테 물어보세요.

- id: d-6813
  level: B1
  topic: Current Events
  title: The cost of delivery by dawn
  voices: { Seojun: male, Kate: female }
  sentences:
    - id: s-6813-00
      speaker: Seojun
      english: If I order this toothpaste now, it'll be here by six a.m.
      korean: 이 치약 지금 주문하면 아침 6시까지 온대.
    - id: s-6813-01
      speaker: Kate
      english: I just watched a report on the drivers who work all night.
      korean: 나 방금 밤새 일하는 배송 기사들 보도 봤어.
    - id: s-6813-02
      speaker: Kate
      english: Some of them get by on four hours of sleep.
      korean: 네 시간 자면서 버티는 사람도 있대.
      notes:
        - phrase: get by on
          meaning: ~으로 겨우 버티다
          explanation: 잠이나 돈이 모자란 채로 그럭저럭 지낼 때 써요.
    - id: s-6813-03
      speaker: Seojun
      english: Well, I suppose I can squeeze the old tube for another day.
      korean: 음, 쓰던 거 하루 더 짜서 써도 되겠다.

- id: d-6814
  level: B1
  topic: Current Events
  title: Too ugly for the supermarket
  voices: { Vendor: male, Tasha: female }
  sentences:
    - id: s-6814-00
      speaker: Tasha
      english: Why are these carrots half the usual price?
      korean: 이 당근은 왜 평소의 반값이에요?
    - id: s-6814-01
      speaker: Vendor
      english: Supermarkets turned them down because they aren't straight.
      korean: 곧지 않다고 마트에서 안 받아 준 거예요.
      notes:
        - phrase: turned them down
          meaning: 거절했다
          explanation: 제안이나 지원자를 받지 않을 때도 써요. reject보다 일상적인 말이에요.
    - id: s-6814-02
      speaker: Vendor
      english: So much good food goes to waste just because of its shape.
      korean: 멀쩡한 먹거리가 모양 때문에 엄청나게 버려져요.
      notes:
        - phrase: goes to waste
          meaning: 쓰이지 못하고 버려지다
          explanation: 아깝다는 느낌이 담겨 있어서 재능이나 노력에도 써요.
    - id: s-6814-03
      speaker: Tasha
      english: They'll all look the same in my soup.
      korean: 수프에 넣으면 어차피 다 똑같은데요.

- id: d-6815
  level: B1
  topic: Current Events
  title: Who won the debate?
  voices: { Joanne: female, Malik: male, Gus: male-2 }
  sentences:
    - id: s-6815-00
      speaker: Joanne
      english: Well, that's two hours of my life I'll never get back.
      korean: 아, 내 인생의 두 시간이 그냥 날아갔네.
    - id: s-6815-01
      speaker: Malik
      english: I thought the governor came across as pretty confident.
      korean: 난 주지사가 꽤 자신 있어 보이던데.
      notes:
        - phrase: came across as
          meaning: ~한 인상을 줬다
          explanation: 실제 성격과 상관없이 남에게 비친 모습을 말해요.
    - id: s-6815-02
      speaker: Gus
      english: Sure, but did she answer a single question?
      korean: 그렇긴 한데, 질문에 하나라도 대답했어?
    - id: s-6815-03
      speaker: Gus
      english: They asked about taxes, and she talked about her grandmother.
      korean: 세금을 물었는데 자기 할머니 얘기를 했잖아.
    - id: s-6815-04
      speaker: Malik
      english: At least she didn't keep cutting people off like he did.
      korean: 적어도 상대 후보처럼 계속 말을 끊진 않았지.
      notes:
        - phrase: cutting people off
          meaning: 남의 말을 끊는
          explanation: 운전 중에 앞으로 끼어드는 것도 cut off라고 해요.
    - id: s-6815-05
      speaker: Joanne
      english: He said crime has doubled, so I looked it up.
      korean: 그 후보가 범죄가 두 배 됐다길래 내가 찾아봤거든.
      notes:
        - phrase: looked it up
          meaning: 찾아봤다
          explanation: 사전이나 인터넷에서 정보를 확인할 때 써요. 물건을 찾는 건 look for예요.
    - id: s-6815-06
      speaker: Joanne
      english: It's only true if you count stolen bicycles and nothing else.
      korean: 자전거 도난만 셀 때나 맞는 말이야.
    - id: s-6815-07
      speaker: Gus
      english: So has anybody here made up their mind?
      korean: 그래서 여기 마음 정한 사람 있어?
    - id: s-6815-08
      speaker: Malik
      english: I'd vote for the man who was asking the questions.
      korean: 난 질문하던 사회자라면 찍겠어.

- id: d-6816
  level: B1
  topic: Current Events
  title: Stopping work in a heat wave
  voices: { Manager: female, Owner: male }
  sentences:
    - id: s-6816-00
      speaker: Owner
      english: Why is the whole crew sitting down at two in the afternoon?
      korean: 오후 2시인데 왜 작업자들이 다 앉아 있어요?
    - id: s-6816-01
      speaker: Manager
      english: It's a hundred and four degrees up on that roof.
      korean: 저 지붕 위가 화씨 104도예요.
    - id: s-6816-02
      speaker: Manager
      english: Under the new heat rules, they rest fifteen minutes every hour.
      korean: 새 폭염 규정에 따라 매시간 15분씩 쉬어야 해요.
      notes:
        - phrase: Under the new heat rules
          meaning: 새 폭염 규정에 따라
          explanation: 법이나 계약의 적용을 받을 때는 under를 써요.
    - id: s-6816-03
      speaker: Owner
      english: We're already two weeks behind schedule.
      korean: 벌써 일정이 2주나 밀렸잖아요.
      notes:
        - phrase: behind schedule
          meaning: 일정보다 늦은
          explanation: 반대는 ahead of schedule이고, 둘 다 관사가 없어요.
    - id: s-6816-04
      speaker: Manager
      english: A man passed out at another site yesterday.
      korean: 어제 다른 현장에서 한 분이 쓰러졌어요.
      notes:
        - phrase: passed out
          meaning: 기절했다
          explanation: 돌아가셨다는 뜻의 passed away와 헷갈리지 않게 조심해요.
    - id: s-6816-05
      speaker: Owner
      english: I saw that on the news, and I don't want it here.
      korean: 뉴스에서 봤어요. 우리 현장에서 그러면 안 되죠.
    - id: s-6816-06
      speaker: Owner
      english: But summers are only going to get hotter, so what's the plan?
      korean: 그런데 여름은 갈수록 더워질 텐데, 대책이 뭐예요?
    - id: s-6816-07
      speaker: Manager
      english: If we started at five, we could be done by one.
      korean: 5시에 시작하면 1시에는 끝낼 수 있어요.
    - id: s-6816-08
      speaker: Owner
      english: The neighbors will hate it, but I'll go talk to them.
      korean: 주민들이 싫어하겠지만 제가 가서 얘기해 볼게요.

- id: d-6817
  level: B1
  topic: Current Events
  title: A sold-out women's final
  voices: { Coach: female, Brian: male }
  sentences:
    - id: s-6817-00
      speaker: Brian
      english: The women's final sold out in less than an hour.
      korean: 여자부 결승전이 한 시간도 안 돼서 매진됐대요.
      notes:
        - phrase: sold out
          meaning: 매진됐다
          explanation: 표뿐 아니라 경기나 공연 자체를 주어로 쓸 수 있어요.
    - id: s-6817-01
      speaker: Coach
      english: When I played, our only fans were our parents.
      korean: 제가 뛸 땐 관중이 부모님들뿐이었어요.
    - id: s-6817-02
      speaker: Brian
      english: What do you think has changed since then?
      korean: 그 뒤로 뭐가 달라진 것 같으세요?
    - id: s-6817-03
      speaker: Coach
      english: They finally put the games on TV where people could see them.
      korean: 사람들이 볼 수 있게 드디어 TV 중계를 해 준 거죠.

- id: d-6818
  level: B1
  topic: Current Events
  title: Dots on the glass
  voices: { Worker: male, Alma: female }
  sentences:
    - id: s-6818-00
      speaker: Alma
      english: Why is the city putting little dots on all the glass walls?
      korean: 시에서 왜 유리 벽마다 작은 점을 붙이는 거예요?
    - id: s-6818-01
      speaker: Worker
      english: Millions of birds die every year from flying into clear glass.
      korean: 투명한 유리에 부딪혀 죽는 새가 해마다 수백만 마리거든요.
    - id: s-6818-02
      speaker: Alma
      english: Can something that small really make a difference?
      korean: 그렇게 작은 걸로 정말 효과가 있어요?
      notes:
        - phrase: make a difference
          meaning: 효과가 있다
          explanation: 상황을 눈에 띄게 나아지게 한다는 뜻으로 많이 써요.
    - id: s-6818-03
      speaker: Worker
      english: We haven't found one dead bird since we did the other side.
      korean: 반대쪽에 붙인 뒤로는 죽은 새가 한 마리도 안 나왔어요.

- id: d-6819
  level: B1
  topic: Current Events
  title: A town that wants its stars back
  voices: { Celia: female, Norm: male }
  sentences:
    - id: s-6819-00
      speaker: Norm
      english: I hear the town wants to make the streetlights less bright.
      korean: 마을에서 가로등을 어둡게 하려고 한다면서요.
    - id: s-6819-01
      speaker: Celia
      english: Yes, I'm the one who came up with the idea.
      korean: 네, 그 아이디어 낸 사람이 저예요.
      notes:
        - phrase: came up with
          meaning: 생각해 냈다
          explanation: 아이디어나 해결책을 떠올려 내놓을 때 써요.
    - id: s-6819-02
      speaker: Celia
      english: None of my students have ever seen the Milky Way.
      korean: 저희 반 학생 중에 은하수를 본 아이가 하나도 없어요.
    - id: s-6819-03
      speaker: Norm
      english: Stars are nice, but my wife walks home at eleven.
      korean: 별도 좋지만 제 아내는 밤 11시에 걸어서 퇴근해요.
    - id: s-6819-04
      speaker: Celia
      english: The new lights point down, so the sidewalk won't be any darker.
      korean: 새 가로등은 아래만 비춰서 인도는 조금도 안 어두워져요.
      notes:
        - phrase: any darker
          meaning: 조금이라도 더 어두운
          explanation: 부정문에서 비교급 앞에 any를 넣으면 '조금도 더 ~하지 않다'가 돼요.
    - id: s-6819-05
      speaker: Celia
      english: Right now we're paying to light up the clouds.
      korean: 지금은 돈 들여서 구름을 비추고 있는 셈이에요.
    - id: s-6819-06
      speaker: Norm
      english: I'll believe it when I see it.
      korean: 직접 보기 전엔 못 믿겠네요.
    - id: s-6819-07
      speaker: Celia
      english: They've already done Oak Street, so go check it out tonight.
      korean: 오크 스트리트는 벌써 바꿨으니까 오늘 밤에 가서 보세요.
      notes:
        - phrase: check it out
          meaning: 직접 가서 보다
          explanation: 세 단어를 이어서 '체키라웃'처럼 말해요.
    - id: s-6819-08
      speaker: Norm
      english: I'll take my wife, and we'll let her decide.
      korean: 아내랑 같이 가서 아내더러 판단하라고 할게요.

- id: d-6820
  level: B1
  topic: Current Events
  title: A candidate at the door
  voices: { Candidate: female, Voter: male }
  sentences:
    - id: s-6820-00
      speaker: Candidate
      english: Good afternoon, I'm Laura Diaz, and I'm running for city council.
      korean: 안녕하세요, 시의원에 출마한 로라 디아스입니다.
      notes:
        - phrase: running for
          meaning: ~에 출마한
          explanation: 선거를 달리기에 빗댄 말이라 선거전도 race라고 해요.
    - id: s-6820-01
      speaker: Voter
      english: You're wasting your time. I haven't voted in twelve years.
      korean: 시간 낭비하시는 거예요. 저 12년째 투표 안 했거든요.
    - id: s-6820-02
      speaker: Candidate
      english: Do you mind if I ask why?
      korean: 이유를 여쭤봐도 될까요?
      notes:
        - phrase: Do you mind if
          meaning: ~해도 될까요
          explanation: 꺼리는지를 묻는 말이라, 허락할 때는 No나 Not at all로 답해요.
    - id: s-6820-03
      speaker: Voter
      english: You people only come around when there's an election.
      korean: 정치하는 분들은 선거 때만 찾아오잖아요.
    - id: s-6820-04
      speaker: Voter
      english: Then you disappear, and nothing ever gets done.
      korean: 그러고는 사라지고, 되는 일은 하나도 없고요.
    - id: s-6820-05
      speaker: Candidate
      english: If you could get one thing done, what would it be?
      korean: 딱 한 가지를 해결할 수 있다면 뭘 고르시겠어요?
    - id: s-6820-06
      speaker: Voter
      english: That drain on the corner, which floods every time it rains.
      korean: 저 모퉁이 배수구요. 비만 오면 넘쳐요.
    - id: s-6820-07
      speaker: Candidate
      english: Have you reported it to the city?
      korean: 시에 신고는 해 보셨어요?
    - id: s-6820-08
      speaker: Voter
      english: Seven times, and nobody has ever gotten back to me.
      korean: 일곱 번이요. 답을 준 사람은 한 명도 없었어요.
      notes:
        - phrase: gotten back to me
          meaning: 나에게 회신했다
          explanation: 문의를 받고 나중에 답을 주는 것이 get back to예요.
    - id: s-6820-09
      speaker: Candidate
      english: I can't promise to fix it, since I'd be one vote out of nine.
      korean: 고치겠다고 약속은 못 드려요. 저는 아홉 표 중 한 표일 테니까요.
    - id: s-6820-10
      speaker: Voter
      english: Well, that's the first honest thing I've heard from a politician.
      korean: 정치인한테서 솔직한 말은 처음 듣네요.
    - id: s-6820-11
      speaker: Candidate
      english: But I can find out who's in charge and call you by Friday.
      korean: 하지만 담당자가 누군지 알아내서 금요일까지 전화드릴 수는 있어요.
      notes:
        - phrase: in charge
          meaning: 담당하는, 책임지는
          explanation: 맡은 일을 밝히려면 뒤에 of를 붙여요.
    - id: s-6820-12
      speaker: Voter
      english: The election's on Tuesday, so what if you lose?
      korean: 선거가 화요일인데, 떨어지면요?
      notes:
        - phrase: what if
          meaning: ~하면 어떡해요
          explanation: 일어날 수 있는 상황을 가정해서 물을 때 뒤에 문장을 붙여요.
    - id: s-6820-13
      speaker: Candidate
      english: Then I'll have even more free time to make calls.
      korean: 그럼 전화 돌릴 시간이 더 많아지겠죠.
    - id: s-6820-14
      speaker: Voter
      english: I'm not saying I'll vote for you.
      korean: 찍어 드리겠다는 말은 아니에요.
    - id: s-6820-15
      speaker: Candidate
      english: I understand, but may I have your number anyway?
      korean: 알겠습니다. 그래도 연락처는 받아 가도 될까요?
    - id: s-6820-16
      speaker: Voter
      english: Here it is. Where do people even vote these days?
      korean: 여기요. 그런데 요즘은 투표를 어디서 해요?
    - id: s-6820-17
      speaker: Candidate
      english: At the library, just past your drain.
      korean: 도서관이요. 그 배수구 바로 지나서예요.

- id: d-6821
  level: B1
  topic: Current Events
  title: My old kindergarten
  voices: { Haeun: female, Joel: male }
  sentences:
    - id: s-6821-00
      speaker: Haeun
      english: My old kindergarten has been turned into a nursing home.
      korean: 내가 다니던 유치원이 요양원으로 바뀌었더라.
      notes:
        - phrase: turned into
          meaning: ~로 바뀐
          explanation: 성격이 전혀 다른 것으로 변했을 때 into를 써요.
    - id: s-6821-01
      speaker: Joel
      english: That's happening everywhere now that so few babies are being born.
      korean: 아기가 워낙 안 태어나니까 어디나 그래.
      notes:
        - phrase: now that
          meaning: 이제 ~하니까
          explanation: 새로 달라진 상황을 이유로 들 때 써요.
    - id: s-6821-02
      speaker: Haeun
      english: The same woman runs it, and she's even kept the piano.
      korean: 원장님도 그대로고 피아노까지 그대로 두셨어.
    - id: s-6821-03
      speaker: Joel
      english: Maybe you'll go back there in fifty years.
      korean: 50년 뒤에 너 거기 다시 다닐지도 모르겠다.

- id: d-6822
  level: B1
  topic: Current Events
  title: Bots bought all the tickets
  voices: { Host: male, Expert: female }
  sentences:
    - id: s-6822-00
      speaker: Host
      english: Why do concert tickets disappear seconds after they go on sale?
      korean: 콘서트 표는 왜 판매 시작 몇 초 만에 사라지는 걸까요?
      notes:
        - phrase: go on sale
          meaning: 판매가 시작되다
          explanation: 할인에 들어간다는 뜻도 있지만, 표나 신제품에는 판매 개시를 뜻해요.
    - id: s-6822-01
      speaker: Expert
      english: Fans are competing against programs that buy hundreds at once.
      korean: 팬들이 한 번에 수백 장씩 사는 프로그램과 경쟁하고 있어서예요.
    - id: s-6822-02
      speaker: Expert
      english: Minutes later, the same seats are online for five times the price.
      korean: 몇 분 뒤면 같은 좌석이 다섯 배 값에 인터넷에 올라오죠.
      notes:
        - phrase: five times the price
          meaning: 다섯 배의 가격
          explanation: 배수 뒤에 of 없이 바로 the와 명사를 붙여요.
    - id: s-6822-03
      speaker: Host
      english: Isn't that against the law?
      korean: 그건 불법 아닌가요?
    - id: s-6822-04
      speaker: Expert
      english: In many places it is, but most sellers get away with it.
      korean: 불법인 곳이 많지만 대부분 처벌을 피해 가요.
      notes:
        - phrase: get away with it
          meaning: 벌받지 않고 넘어가다
          explanation: 잘못을 하고도 대가를 치르지 않을 때 써요.
    - id: s-6822-05
      speaker: Host
      english: Has anyone found a solution that works?
      korean: 효과 있는 해법을 찾은 곳은 없습니까?
    - id: s-6822-06
      speaker: Expert
      english: Some shows print your name on the ticket and check your ID.
      korean: 표에 이름을 찍고 신분증을 확인하는 공연도 있어요.
    - id: s-6822-07
      speaker: Host
      english: But then I couldn't give mine to my sister if I got sick.
      korean: 그럼 제가 아파도 동생한테 표를 못 주겠네요.
    - id: s-6822-08
      speaker: Expert
      english: Right, so it's only fair if refunds are easy.
      spoken: Right, so it's only fair if ree-funds are easy.
      korean: 맞아요, 그래서 환불이 쉬워야만 공평한 제도가 돼요.

- id: d-6823
  level: B1
  topic: Current Events
  title: Check your peanut butter
  voices: { Dean: male, Sofia: female }
  sentences:
    - id: s-6823-00
      speaker: Sofia
      english: Don't eat that peanut butter! The news says it's been recalled.
      korean: 그 땅콩버터 먹지 마! 뉴스 보니까 회수 조치됐대.
      notes:
        - phrase: recalled
          meaning: 회수 조치된
          explanation: 자동차뿐 아니라 문제가 생긴 식품이나 장난감에도 써요.
    - id: s-6823-01
      speaker: Dean
      english: I've been eating it all week, and I feel fine.
      korean: 일주일 내내 먹었는데 멀쩡한데.
    - id: s-6823-02
      speaker: Sofia
      english: It's only the jars made in June, so read me the date.
      spoken: It's only the jars made in June, so reed me the date.
      korean: 6월에 만든 것만 해당이니까 날짜 좀 읽어 봐.
    - id: s-6823-03
      speaker: Dean
      english: June tenth. Now that you mention it, my stomach feels funny.
      korean: 6월 10일. 그러고 보니 배가 좀 이상한 것 같아.
      notes:
        - phrase: Now that you mention it
          meaning: 그 말을 듣고 보니
          explanation: 상대의 말 덕분에 비로소 떠오른 것을 말할 때 써요.

- id: d-6824
  level: B1
  topic: Current Events
  title: Forty electric cars, two chargers
  voices: { Chair: female, Yusuf: male, Mr. Bell: male-2 }
  sentences:
    - id: s-6824-00
      speaker: Chair
      english: We now have forty electric cars in this building and only two chargers.
      korean: 우리 아파트에 전기차는 이제 40대인데 충전기는 두 대뿐입니다.
    - id: s-6824-01
      speaker: Yusuf
      english: I've been setting my alarm for three just to plug in.
      korean: 저는 충전기 꽂으려고 새벽 3시에 알람을 맞춰요.
      notes:
        - phrase: plug in
          meaning: 전원에 꽂다
          explanation: 꽂는 곳은 '콘센트'가 아니라 outlet이라고 해요.
    - id: s-6824-02
      speaker: Mr. Bell
      english: After all those battery fires on the news, I don't want any more.
      korean: 뉴스에서 배터리 화재를 그렇게 봤는데, 더 늘리는 건 반대예요.
    - id: s-6824-03
      speaker: Yusuf
      english: Gas cars catch fire, too, but that doesn't make the news.
      korean: 휘발유차도 불이 나요. 뉴스에 안 나올 뿐이죠.
      notes:
        - phrase: make the news
          meaning: 뉴스에 나다
          explanation: 뉴스를 만든다는 뜻이 아니라 보도될 만큼 주목받는다는 뜻이에요.
    - id: s-6824-04
      speaker: Mr. Bell
      english: Maybe so, but a battery fire is much harder to put out.
      korean: 그럴지 몰라도 배터리 불은 끄기가 훨씬 어렵잖아요.
      notes:
        - phrase: put out
          meaning: (불을) 끄다
          explanation: 타는 불은 put out, 전등은 turn off예요.
    - id: s-6824-05
      speaker: Mr. Bell
      english: And my bedroom is right above the garage.
      korean: 게다가 우리 집 안방이 주차장 바로 위예요.
    - id: s-6824-06
      speaker: Chair
      english: Would you feel better if the new ones were outdoors?
      korean: 새 충전기를 실외에 두면 마음이 좀 놓이시겠어요?
    - id: s-6824-07
      speaker: Mr. Bell
      english: I could live with that, as long as I'm not paying.
      korean: 제 돈이 안 든다면 그 정도는 받아들이죠.
    - id: s-6824-08
      speaker: Yusuf
      english: I'd happily pay my share for a full night's sleep.
      korean: 밤에 푹 잘 수만 있다면 제 몫은 기꺼이 낼게요.

- id: d-6825
  level: B1
  topic: Current Events
  title: What earthquake victims really need
  voices: { Donor: male, Volunteer: female }
  sentences:
    - id: s-6825-00
      speaker: Donor
      english: I saw the earthquake on TV, so I brought some old coats.
      korean: TV에서 지진 소식을 보고 헌 외투를 좀 가져왔어요.
    - id: s-6825-01
      speaker: Volunteer
      english: That's very kind, but we've stopped accepting clothes.
      korean: 정말 감사하지만 옷은 이제 안 받고 있어요.
    - id: s-6825-02
      speaker: Donor
      english: But those people are sleeping outside in the cold!
      korean: 그분들 추운데 밖에서 자고 있잖아요!
    - id: s-6825-03
      speaker: Volunteer
      english: By the time these got there, it would be spring.
      korean: 이게 도착할 때쯤이면 봄일 거예요.
      notes:
        - phrase: By the time
          meaning: ~할 때쯤에는
          explanation: 그 시점에는 이미 다른 일이 벌어져 있다는 뜻을 이끌어요.
    - id: s-6825-04
      speaker: Volunteer
      english: And boxes are already piling up at the airport.
      korean: 게다가 공항엔 벌써 상자가 쌓이고 있고요.
      notes:
        - phrase: piling up
          meaning: 쌓여 가는
          explanation: 처리하지 못한 일이나 빨래가 늘어날 때도 써요.
    - id: s-6825-05
      speaker: Donor
      english: I just don't like giving cash when I can't see where it goes.
      korean: 어디에 쓰이는지 모르는데 돈을 내기는 좀 그래서요.
    - id: s-6825-06
      speaker: Volunteer
      english: That makes sense, which is why we post our spending every week.
      korean: 그러실 만해요. 그래서 저희는 매주 지출 내역을 공개해요.
      notes:
        - phrase: That makes sense
          meaning: 이해가 돼요
          explanation: 상대의 말이 이치에 맞는다고 인정하는 맞장구예요.
    - id: s-6825-07
      speaker: Volunteer
      english: Twenty dollars buys two blankets from a store near the area.
      korean: 20달러면 피해 지역 근처 가게에서 담요 두 장을 사요.
    - id: s-6825-08
      speaker: Donor
      english: Then I'll sell the coats and bring you whatever I get.
      korean: 그럼 외투를 팔아서 받는 대로 가져올게요.

- id: d-6826
  level: B1
  topic: Current Events
  title: The country needs electricians
  voices: { Mom: female, Caleb: male }
  sentences:
    - id: s-6826-00
      speaker: Caleb
      english: Mom, did you see that story about the shortage of electricians?
      korean: 엄마, 전기 기사가 부족하다는 기사 보셨어요?
      notes:
        - phrase: shortage of
          meaning: ~의 부족
          explanation: 사람이나 물자가 필요한 만큼 없을 때 뉴스에서 즐겨 쓰는 말이에요.
    - id: s-6826-01
      speaker: Mom
      english: I did, and it explains why ours never calls back.
      korean: 봤지. 우리 집 기사님이 왜 연락이 없는지 알겠더라.
    - id: s-6826-02
      speaker: Caleb
      english: The older ones are retiring, and nobody's replacing them.
      korean: 나이 든 분들은 은퇴하는데 뒤를 이을 사람이 없대요.
    - id: s-6826-03
      speaker: Mom
      english: Why do I get the feeling this is leading somewhere?
      korean: 왜 이 얘기에 뭔가 속셈이 있는 것 같지?
    - id: s-6826-04
      speaker: Caleb
      english: I'm thinking about trade school instead of college.
      korean: 대학 대신 직업학교에 갈까 생각 중이에요.
      notes:
        - phrase: trade school
          meaning: 직업학교
          explanation: 여기서 trade는 무역이 아니라 손으로 하는 전문 기술직이에요.
    - id: s-6826-05
      speaker: Mom
      english: Your father and I have been saving for college since you were born.
      korean: 아빠랑 나는 너 태어날 때부터 대학 등록금을 모았어.
    - id: s-6826-06
      speaker: Caleb
      english: I know, but a degree doesn't guarantee a job anymore.
      korean: 알아요. 그런데 이제 학위가 취업을 보장하진 않잖아요.
    - id: s-6826-07
      speaker: Caleb
      english: A lot of people my age are making the same choice.
      korean: 제 또래 중에 같은 선택을 하는 애들이 많아요.
      notes:
        - phrase: people my age
          meaning: 내 또래
          explanation: of나 in 없이 명사 바로 뒤에 my age를 붙여요.
    - id: s-6826-08
      speaker: Mom
      english: On average, college graduates still earn more over a lifetime.
      spoken: On average, college gradjuets still earn more over a lifetime.
      korean: 평균적으로는 아직 대졸자가 평생 더 많이 벌어.
      notes:
        - phrase: On average
          meaning: 평균적으로
          explanation: 통계를 말할 때 문장 앞이나 끝에 두고, 보통 관사 없이 써요.
    - id: s-6826-09
      speaker: Caleb
      english: Maybe, but no computer is going to crawl under a house.
      korean: 그럴지도요. 그래도 컴퓨터가 집 밑으로 기어 들어가진 못하잖아요.
    - id: s-6826-10
      speaker: Mom
      english: That kind of work is hard on your knees by fifty.
      korean: 그런 일은 쉰만 돼도 무릎에 무리가 와.
      notes:
        - phrase: hard on
          meaning: ~에 무리를 주는
          explanation: 뒤에 사람이 오면 그 사람에게 엄하게 군다는 뜻이 돼요.
    - id: s-6826-11
      speaker: Caleb
      english: By then I'd like to be running my own company.
      korean: 그때쯤엔 제 회사를 운영하고 싶어요.
    - id: s-6826-12
      speaker: Mom
      english: Have you ever actually spent a day doing it?
      korean: 그 일을 하루라도 실제로 해 본 적은 있니?
    - id: s-6826-13
      speaker: Caleb
      english: Not yet, but I've watched a lot of videos.
      korean: 아직요. 그래도 영상은 많이 봤어요.
    - id: s-6826-14
      speaker: Mom
      english: Then work for an electrician this summer and see how it goes.
      korean: 그럼 올여름에 전기 기사 밑에서 일해 보고 어떤지 보자.
      notes:
        - phrase: see how it goes
          meaning: 어떻게 되는지 보다
          explanation: 일단 해 보고 나서 결정하자는 말이에요.
    - id: s-6826-15
      speaker: Caleb
      english: And if I still love it in September?
      korean: 9월에도 여전히 좋으면요?
    - id: s-6826-16
      speaker: Mom
      english: Then I'll talk to your father, and you'll fix the hall light.
      korean: 그럼 아빠한테는 내가 말할 테니, 넌 복도 등이나 고쳐.

- id: d-6827
  level: B1
  topic: Current Events
  title: A bench for talking to strangers
  voices: { Edith: female, Rafael: male }
  sentences:
    - id: s-6827-00
      speaker: Edith
      english: You do realize you've sat down on the chat bench, don't you?
      korean: 지금 앉으신 데가 대화 벤치인 건 아시죠?
    - id: s-6827-01
      speaker: Rafael
      english: Sorry, I didn't notice the sign. What's a chat bench?
      korean: 죄송해요, 안내판을 못 봤어요. 대화 벤치가 뭔데요?
    - id: s-6827-02
      speaker: Edith
      english: If you sit here, it means you're open to a conversation.
      korean: 여기 앉으면 말을 걸어도 좋다는 뜻이에요.
      notes:
        - phrase: open to
          meaning: ~에 열려 있는
          explanation: 제안이나 의견을 받아들일 마음이 있다는 뜻이에요.
    - id: s-6827-03
      speaker: Edith
      english: The government has decided that loneliness is a public health problem.
      korean: 정부에서 외로움을 공중 보건 문제로 보기로 했대요.
    - id: s-6827-04
      speaker: Rafael
      english: I assumed that was mostly an issue for older people.
      korean: 그건 주로 어르신들 문제인 줄 알았어요.
    - id: s-6827-05
      speaker: Edith
      english: Apparently, people in their twenties are the loneliest of all.
      spoken: Apparently, people in their twenties are the loanliest of all.
      korean: 듣자 하니 20대가 제일 외롭다네요.
      notes:
        - phrase: Apparently
          meaning: 듣자 하니
          explanation: "'분명히'가 아니라, 전해 들은 말임을 나타낼 때 주로 써요."
    - id: s-6827-06
      speaker: Rafael
      english: Come to think of it, I haven't spoken to anyone since Monday.
      korean: 생각해 보니 저도 월요일 이후로 아무하고도 말을 안 했네요.
      notes:
        - phrase: Come to think of it
          meaning: 생각해 보니
          explanation: 대화 중에 문득 깨달은 것을 꺼낼 때 써요.
    - id: s-6827-07
      speaker: Rafael
      english: I work from home, and I order everything online.
      korean: 재택근무를 하고 뭐든 인터넷으로 시키거든요.
    - id: s-6827-08
      speaker: Edith
      english: Well, I'm here every day at four, and I'm Edith.
      korean: 난 매일 4시에 여기 있어요. 이디스라고 해요.

- id: d-6828
  level: B1
  topic: Current Events
  title: Bad weather in your coffee cup
  voices: { Roaster: female, Lamar: male }
  sentences:
    - id: s-6828-00
      speaker: Lamar
      english: This is the third time you've raised the price of beans.
      korean: 원두값 올리신 게 벌써 세 번째예요.
    - id: s-6828-01
      speaker: Roaster
      english: I hate doing it, but dry weather has ruined the crop overseas.
      korean: 저도 싫은데, 산지에 가뭄이 들어 농사를 망쳤거든요.
    - id: s-6828-02
      speaker: Lamar
      english: Will it come back down if next year is better?
      korean: 내년 작황이 좋으면 다시 내려가나요?
    - id: s-6828-03
      speaker: Roaster
      english: I wouldn't count on it, since new trees take years to grow.
      korean: 기대는 안 하시는 게 좋아요. 새 나무가 자라려면 몇 년 걸리니까요.
      notes:
        - phrase: I wouldn't count on it
          meaning: 기대하지 않는 게 좋아요
          explanation: "'나라면 믿지 않겠다'는 말로 가능성이 낮다고 돌려 말해요."

- id: d-6829
  level: B1
  topic: Current Events
  title: Too many emergency alerts
  voices: { Sangwoo: male, Bridget: female }
  sentences:
    - id: s-6829-00
      speaker: Sangwoo
      english: That's the sixth emergency alert today, so I'm turning them off.
      korean: 오늘만 재난 문자가 여섯 번째야. 꺼 버려야겠다.
    - id: s-6829-01
      speaker: Bridget
      english: What was this one about?
      korean: 이번엔 무슨 내용인데?
    - id: s-6829-02
      speaker: Sangwoo
      english: It says it's cold outside and I should dress warmly.
      korean: 밖이 추우니까 따뜻하게 입으래.
    - id: s-6829-03
      speaker: Bridget
      english: Officials send them just in case, so nobody can blame them later.
      korean: 나중에 책임 안 지려고 혹시 몰라 보내는 거야.
      notes:
        - phrase: just in case
          meaning: 혹시 몰라서
          explanation: 만일에 대비한다는 뜻으로, 뒤에 아무것도 안 붙이고도 써요.
    - id: s-6829-04
      speaker: Sangwoo
      english: But if everything's an emergency, people stop paying attention.
      korean: 근데 전부 긴급이라고 하면 사람들이 신경을 안 쓰게 되잖아.
      notes:
        - phrase: paying attention
          meaning: 주의를 기울이는
          explanation: attention은 pay와 짝을 이뤄요. 대상은 to로 이어요.
    - id: s-6829-05
      speaker: Bridget
      english: I agree, but one of those saved my aunt's life.
      korean: 맞아. 그래도 우리 이모는 그 문자 덕에 사셨어.
    - id: s-6829-06
      speaker: Bridget
      english: It woke her up ten minutes before the river reached her house.
      korean: 강물이 집에 들이치기 10분 전에 그 소리에 깨셨거든.
    - id: s-6829-07
      speaker: Sangwoo
      english: Wow. Is there a way to keep only the serious ones?
      korean: 와. 심각한 것만 받는 방법은 없어?
      notes:
        - phrase: Is there a way to
          meaning: ~할 방법이 있나요
          explanation: 가능한지 모르는 일을 물을 때 뒤에 동사 원형을 붙여요.
    - id: s-6829-08
      speaker: Bridget
      english: It's in the settings. Hand it over, and I'll show you.
      korean: 설정에 있어. 줘 봐, 알려 줄게.

- id: d-6830
  level: B1
  topic: Current Events
  title: A protest at the subway station
  voices: { Commuter: male, Protester: female }
  sentences:
    - id: s-6830-00
      speaker: Commuter
      english: Your protest has made me late three times this month.
      korean: 이 시위 때문에 이번 달에 세 번이나 지각했어요.
    - id: s-6830-01
      speaker: Protester
      english: I'm sorry about that, and I know it's frustrating.
      korean: 그건 죄송해요. 답답하신 거 알아요.
    - id: s-6830-02
      speaker: Protester
      english: But this station has no elevator, so I'm late every day.
      korean: 그런데 이 역엔 엘리베이터가 없어서 저는 매일 지각해요.
    - id: s-6830-03
      speaker: Commuter
      english: I'm on your side, but why take it out on passengers?
      korean: 저도 취지에는 찬성인데, 왜 승객들한테 화풀이를 하세요?
      notes:
        - phrase: take it out on
          meaning: ~에게 화풀이하다
          explanation: 잘못 없는 사람에게 화를 푼다는 뜻으로, it은 늘 그대로 둬요.
    - id: s-6830-04
      speaker: Protester
      english: We wrote polite letters for fifteen years, and nobody noticed.
      korean: 15년 동안 정중하게 편지를 썼는데 아무도 관심이 없었어요.
    - id: s-6830-05
      speaker: Commuter
      english: I get paid by the hour, so this really costs me.
      korean: 저는 시급을 받아서 이러면 진짜 손해예요.
      notes:
        - phrase: by the hour
          meaning: 시간 단위로
          explanation: 계산 단위를 말할 때는 by the day, by the pound처럼 the를 넣어요.
    - id: s-6830-06
      speaker: Protester
      english: Then please complain to the city, as loudly as you can.
      korean: 그럼 시에 항의해 주세요. 되도록 크게요.
    - id: s-6830-07
      speaker: Commuter
      english: Even if I'm complaining about you?
      korean: 시위에 대한 항의라도요?
      notes:
        - phrase: Even if
          meaning: 설령 ~라 해도
          explanation: 가정에는 even if, 이미 사실인 일에는 even though를 써요.
    - id: s-6830-08
      speaker: Protester
      english: That's fine, as long as you mention the elevator.
      korean: 엘리베이터 얘기만 해 주시면 괜찮아요.
