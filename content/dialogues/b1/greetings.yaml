- id: d-1200
  level: B1
  topic: Greetings
  title: Coffee break at the conference
  voices: { Nadine: female, Seokjin: male }
  sentences:
    - id: s-1200-00
      speaker: Nadine
      english: Mind if I join you? All the other tables are full.
      korean: 같이 앉아도 될까요? 다른 테이블은 다 찼네요.
      notes:
        - phrase: Mind if I
          meaning: ~해도 될까요?
          explanation: 앞의 Do you를 뺀 가벼운 말투예요. 괜찮으면 Not at all이라고 답해요.
    - id: s-1200-01
      speaker: Seokjin
      english: Not at all. What did you think of the first talk?
      korean: 그럼요. 첫 강연은 어떠셨어요?
      notes:
        - phrase: What did you think
          meaning: 어떠셨어요?
          explanation: 의견을 물을 때 '어떻게'에 끌려 How를 쓰기 쉽지만 think에는 What을 써요.
    - id: s-1200-02
      speaker: Nadine
      english: It was interesting, but he lost me halfway through.
      korean: 흥미롭긴 했는데 중간부터는 못 따라갔어요.
    - id: s-1200-03
      speaker: Seokjin
      english: I'm glad it wasn't just me. I'm Seokjin, by the way.
      korean: 저만 그런 게 아니라 다행이네요. 참, 저는 석진이에요.
    - id: s-1200-04
      speaker: Nadine
      english: Nadine. Your badge says you're with a battery company.
      korean: 네이딘이에요. 명찰을 보니 배터리 회사에 계시네요.
    - id: s-1200-05
      speaker: Seokjin
      english: Yes, I'm in charge of safety testing. What about you?
      korean: 네, 안전성 시험을 맡고 있어요. 네이딘 씨는요?
      notes:
        - phrase: in charge of
          meaning: ~을 맡고 있는
          explanation: 직함 대신 책임지는 일을 말할 때 써요. 뒤에 팀이나 업무가 와요.
    - id: s-1200-06
      speaker: Nadine
      english: I design electric buses, so we should definitely talk.
      korean: 저는 전기 버스를 설계하니까 우리 꼭 얘기 좀 해야겠네요.
    - id: s-1200-07
      speaker: Seokjin
      english: The next session's about to start, so let's meet here at lunch.
      korean: 다음 세션이 곧 시작하니까 점심때 여기서 만나요.

- id: d-1201
  level: B1
  topic: Greetings
  title: Speak of the devil
  voices: { Roy: male, Imogen: female }
  sentences:
    - id: s-1201-00
      speaker: Roy
      english: Well, speak of the devil! We were just talking about you.
      korean: 이야, 호랑이도 제 말 하면 온다더니! 방금 네 얘기 하고 있었어.
      notes:
        - phrase: speak of the devil
          meaning: 호랑이도 제 말 하면 온다
          explanation: 화제의 인물이 마침 나타났을 때 써요. 나쁜 뜻은 없지만 편한 사이에 어울려요.
    - id: s-1201-01
      speaker: Imogen
      english: Hello to you, too. Only good things, I hope.
      korean: 그래, 나도 반가워. 좋은 얘기만 했겠지?

- id: d-1202
  level: B1
  topic: Greetings
  title: The twenty-year reunion
  voices: { Shauna: female, Pete: male }
  sentences:
    - id: s-1202-00
      speaker: Shauna
      english: Pete Novak? I almost didn't recognize you with that beard.
      korean: 피트 노백? 수염 때문에 못 알아볼 뻔했어.
      notes:
        - phrase: almost didn't recognize
          meaning: 못 알아볼 뻔했다
          explanation: almost didn't는 안 될 뻔했지만 결국은 됐다는 뜻이에요.
    - id: s-1202-01
      speaker: Pete
      english: Shauna! You haven't changed a bit since graduation.
      korean: 쇼나! 넌 졸업하고 하나도 안 변했다.
      notes:
        - phrase: haven't changed a bit
          meaning: 하나도 안 변했다
          explanation: 오랜만에 만난 사람에게 하는 칭찬이에요. not과 a bit이 만나면 '조금도'가 돼요.
    - id: s-1202-02
      speaker: Shauna
      english: That's a lie, but I came all this way to hear it.
      korean: 거짓말인 건 알지만 그 말 들으려고 여기까지 왔어.
    - id: s-1202-03
      speaker: Pete
      english: What have you been up to for the last twenty years?
      korean: 지난 20년 동안 뭐 하고 지냈어?
      notes:
        - phrase: been up to
          meaning: ~을 하며 지냈다
          explanation: 기분이 아니라 그동안 한 일을 묻는 말이라 근황으로 답해요.
    - id: s-1202-04
      speaker: Shauna
      english: Long story short, I became a vet and moved to Montana.
      korean: 간단히 말하면 수의사가 돼서 몬태나로 갔어.
      notes:
        - phrase: Long story short
          meaning: 간단히 말하면
          explanation: 긴 사연을 건너뛰고 결과만 말할 때 문장 앞에 붙여요.
    - id: s-1202-05
      speaker: Pete
      english: Weren't you the one who fainted in biology class?
      korean: 생물 시간에 기절했던 게 너 아니었어?
    - id: s-1202-06
      speaker: Shauna
      english: I got over it. Did you ever become a rock star?
      korean: 극복했지. 넌 결국 록 스타가 됐어?
    - id: s-1202-07
      speaker: Pete
      english: Not quite. I ended up teaching music at this very school.
      korean: 그건 아니고. 어쩌다 보니 바로 이 학교에서 음악을 가르쳐.
      notes:
        - phrase: ended up
          meaning: 결국 ~하게 됐다
          explanation: 처음 계획과 다른 결과를 말할 때 쓰고 뒤에 -ing가 와요.
    - id: s-1202-08
      speaker: Shauna
      english: You're kidding! You couldn't wait to get out of here.
      korean: 말도 안 돼! 여길 빨리 벗어나고 싶어서 안달이었잖아.
    - id: s-1202-09
      speaker: Pete
      english: It turns out it's much nicer on the other side of the desk.
      korean: 막상 교탁 앞에 서 보니까 훨씬 좋더라고.
    - id: s-1202-10
      speaker: Shauna
      english: Are you still in touch with anyone from our class?
      korean: 우리 반 애들 중에 아직 연락하는 사람 있어?
    - id: s-1202-11
      speaker: Pete
      english: Just Marco. I lost touch with everyone else after college.
      korean: 마르코뿐이야. 다른 애들하고는 대학 졸업하고 연락이 끊겼어.
      notes:
        - phrase: lost touch with
          meaning: ~와 연락이 끊겼다
          explanation: 다툰 게 아니라 자연스럽게 멀어졌을 때 써요.
    - id: s-1202-12
      speaker: Shauna
      english: Same here. I always meant to write, but life got busy.
      korean: 나도 그래. 늘 연락해야지 했는데 사는 게 바빴어.
    - id: s-1202-13
      speaker: Pete
      english: He's over by the drinks, and he'd love to see you.
      korean: 걔 저기 음료 있는 데 있어, 너 보면 정말 좋아할 거야.
    - id: s-1202-14
      speaker: Shauna
      english: Give me your number first, so we don't wait another twenty years.
      korean: 또 20년 기다리지 않게 네 번호부터 줘.
    - id: s-1202-15
      speaker: Pete
      english: Hand me your phone, and I'll put it in.
      korean: 휴대폰 줘 봐, 내가 입력할게.

- id: d-1203
  level: B1
  topic: Greetings
  title: Sorry for your loss
  voices: { Daniel: male, Mrs. Adler: female }
  sentences:
    - id: s-1203-00
      speaker: Daniel
      english: Mrs. Adler, I'm so sorry for your loss.
      korean: 사모님, 삼가 고인의 명복을 빕니다.
      notes:
        - phrase: sorry for your loss
          meaning: 삼가 조의를 표합니다
          explanation: 유족에게 하는 가장 일반적인 인사예요. 종교와 상관없이 쓸 수 있어요.
    - id: s-1203-01
      speaker: Mrs. Adler
      english: Thank you for coming. How did you know my husband?
      korean: 와 주셔서 고마워요. 남편과는 어떻게 아는 사이셨어요?
    - id: s-1203-02
      speaker: Daniel
      english: He trained me when I started at the post office.
      korean: 제가 우체국에 처음 들어갔을 때 일을 가르쳐 주셨어요.
    - id: s-1203-03
      speaker: Daniel
      english: I didn't know anyone, and he ate lunch with me every day.
      korean: 아는 사람이 없던 저와 매일 점심을 같이 드셨고요.
    - id: s-1203-04
      speaker: Mrs. Adler
      english: So you're the reason he started asking for two sandwiches.
      korean: 그이가 샌드위치를 두 개씩 싸 달라더니 바로 이분 몫이었군요.
    - id: s-1203-05
      speaker: Daniel
      english: He told me you always packed too much by accident.
      korean: 저한테는 사모님이 늘 실수로 많이 싸 주신다고 하셨어요.
    - id: s-1203-06
      speaker: Mrs. Adler
      english: That's just like him. It means a lot to hear that.
      korean: 정말 그이답네요. 그 얘기를 들으니 큰 위로가 돼요.
      notes:
        - phrase: means a lot
          meaning: 큰 힘이 되다
          explanation: 상대의 말이나 행동이 마음에 깊이 와닿았다는 감사 표현이에요.
    - id: s-1203-07
      speaker: Daniel
      english: He'll be missed by everyone who worked with him.
      korean: 함께 일했던 사람들 모두가 그리워할 겁니다.
      notes:
        - phrase: He'll be missed
          meaning: 모두가 그리워할 것이다
          explanation: 고인을 기릴 때 흔히 수동태로 말해요. 퇴직하는 사람에게도 써요.

- id: d-1204
  level: B1
  topic: Greetings
  title: Don't be a stranger
  voices: { Aunt May: female, Corey: male }
  sentences:
    - id: s-1204-00
      speaker: Corey
      english: I'd better get going if I want to beat the traffic.
      korean: 차 막히기 전에 가려면 이제 일어나야겠어요.
      notes:
        - phrase: I'd better get going
          meaning: 이제 가 봐야겠어요
          explanation: 더 있고 싶지만 사정상 일어난다는 느낌의 인사예요.
    - id: s-1204-01
      speaker: Aunt May
      english: All right, but don't be a stranger now that you live so close.
      korean: 그래, 이제 가까이 사니까 자주 좀 들러라.
      notes:
        - phrase: don't be a stranger
          meaning: 자주 연락하고 들러
          explanation: 남처럼 뜸해지지 말라는 정다운 작별 인사예요.
    - id: s-1204-02
      speaker: Corey
      english: I won't. I'll come by next month and fix that gate.
      korean: 그럴게요. 다음 달에 와서 저 대문 고쳐 드릴게요.
    - id: s-1204-03
      speaker: Aunt May
      english: Call ahead, and I'll have a pie in the oven.
      korean: 미리 전화하면 파이 구워 놓으마.

- id: d-1205
  level: B1
  topic: Greetings
  title: What a small world
  voices: { Tobias: male, Hyewon: female }
  sentences:
    - id: s-1205-00
      speaker: Tobias
      english: Which part of Korea did you say you were from?
      korean: 한국 어느 지역 출신이라고 하셨죠?
    - id: s-1205-01
      speaker: Hyewon
      english: A city called Jeonju, but you've probably never heard of it.
      korean: 전주라는 도시인데 아마 못 들어 보셨을 거예요.
      notes:
        - phrase: heard of
          meaning: ~의 이름을 들어 봤다
          explanation: 존재를 아는지 말할 때 써요. hear from은 연락을 받는다는 뜻이에요.
    - id: s-1205-02
      speaker: Tobias
      english: Heard of it? I taught at a middle school there for two years.
      korean: 들어 봤냐고요? 거기 중학교에서 2년 동안 가르쳤어요.
    - id: s-1205-03
      speaker: Hyewon
      english: Seriously? It wasn't the one next to the river, was it?
      korean: 정말요? 설마 강 옆에 있는 학교는 아니죠?
    - id: s-1205-04
      speaker: Tobias
      english: That's the one, right across from a tiny noodle shop.
      korean: 바로 거기예요, 조그만 국숫집 맞은편이요.
    - id: s-1205-05
      speaker: Hyewon
      english: What a small world! My aunt runs that shop.
      korean: 세상 참 좁네요! 그 가게 저희 이모가 하세요.
      notes:
        - phrase: What a small world
          meaning: 세상 참 좁네요
          explanation: 뜻밖의 인연을 발견했을 때 써요. 좁다고 narrow를 쓰지는 않아요.
    - id: s-1205-06
      speaker: Tobias
      english: Then your aunt fed me three nights a week.
      korean: 그럼 이모님이 일주일에 세 번 제 저녁을 해 주신 거네요.
    - id: s-1205-07
      speaker: Hyewon
      english: Let's take a picture together, and I'll send it to her tonight.
      korean: 같이 사진 찍어요. 오늘 밤에 이모한테 보낼게요.

- id: d-1206
  level: B1
  topic: Greetings
  title: Joining a video call from a new team
  voices: { Lead: female, Jaewon: male, Amos: male-2 }
  sentences:
    - id: s-1206-00
      speaker: Lead
      english: Before we get started, I'd like to welcome our newest member.
      korean: 시작하기 전에 새로 합류한 팀원을 환영하고 싶어요.
    - id: s-1206-01
      speaker: Jaewon
      english: Hi, everyone. I've just transferred from the customer support team.
      korean: 안녕하세요, 여러분. 고객 지원팀에서 막 옮겨 왔습니다.
      notes:
        - phrase: transferred from
          meaning: ~에서 옮겨 왔다
          explanation: 같은 회사 안에서 부서나 지점을 옮길 때 써요. 전학에도 써요.
    - id: s-1206-02
      speaker: Jaewon
      english: I spent four years there, so I know what makes customers angry.
      korean: 거기서 4년을 보내서 고객들이 뭐에 화내는지 잘 압니다.
    - id: s-1206-03
      speaker: Amos
      english: Welcome aboard. We could really use someone like that.
      korean: 합류를 환영해요. 그런 분이 정말 필요했어요.
      notes:
        - phrase: Welcome aboard
          meaning: 합류를 환영해요
          explanation: 원래 배나 비행기에서 하는 인사인데 새 동료에게도 써요.
    - id: s-1206-04
      speaker: Lead
      english: Amos will help you get up to speed this week.
      korean: 이번 주에는 에이머스 씨가 업무 파악을 도와줄 거예요.
      notes:
        - phrase: get up to speed
          meaning: 업무를 파악하다
          explanation: 다른 사람들만큼 상황을 알게 된다는 뜻이에요.
    - id: s-1206-05
      speaker: Amos
      english: Message me anytime, even if the question seems silly.
      korean: 사소해 보이는 질문이라도 언제든 메시지 주세요.
    - id: s-1206-06
      speaker: Jaewon
      english: I will. I'm looking forward to working with all of you.
      korean: 그러겠습니다. 앞으로 잘 부탁드립니다.
      notes:
        - phrase: looking forward to
          meaning: ~을 기대하는
          explanation: "'잘 부탁드립니다' 자리에 쓰기 좋아요. to 뒤에는 -ing가 와요."
    - id: s-1206-07
      speaker: Lead
      english: Great, then let's move on to this week's schedule.
      korean: 좋아요, 그럼 이번 주 일정으로 넘어가죠.

- id: d-1207
  level: B1
  topic: Greetings
  title: Can't complain
  voices: { Barber: male, Lois: female }
  sentences:
    - id: s-1207-00
      speaker: Lois
      english: Afternoon, Sal. How's business been treating you lately?
      korean: 안녕하세요, 샐. 요즘 장사는 어때요?
    - id: s-1207-01
      speaker: Barber
      english: Can't complain, since people's hair keeps growing. How's the new job?
      korean: 그럭저럭 괜찮아요. 사람들 머리는 계속 자라니까요. 새 직장은 어때요?
      notes:
        - phrase: Can't complain
          meaning: 그럭저럭 괜찮아요
          explanation: 불평할 게 없다는 말로, 자랑하지 않으면서 잘 지낸다고 답해요.
    - id: s-1207-02
      speaker: Lois
      english: It's a lot to learn, but I'm hanging in there.
      korean: 배울 게 많지만 잘 버티고 있어요.
      notes:
        - phrase: hanging in there
          meaning: 버티고 있는
          explanation: 힘들지만 견디는 중이라는 대답이에요. Hang in there는 힘내라는 말이고요.
    - id: s-1207-03
      speaker: Barber
      english: Give it a month, and you'll feel right at home.
      korean: 한 달만 지나면 아주 편해질 거예요.

- id: d-1208
  level: B1
  topic: Greetings
  title: You two should meet
  voices: { Gail: female, Mauro: male, Hyun: male-2 }
  sentences:
    - id: s-1208-00
      speaker: Gail
      english: Mauro, there's someone I'd like you to meet.
      korean: 마우로, 소개해 주고 싶은 사람이 있어요.
      notes:
        - phrase: like you to meet
          meaning: ~을 소개하고 싶다
          explanation: 실제 소개할 때는 introduce보다 meet을 쓰는 이 말이 흔해요.
    - id: s-1208-01
      speaker: Gail
      english: This is Hyun, and you two have a lot in common.
      korean: 이쪽은 현 씨인데, 두 분은 공통점이 많아요.
      notes:
        - phrase: a lot in common
          meaning: 많은 공통점
          explanation: have와 함께 써요. 공통점이 없으면 nothing in common이에요.
    - id: s-1208-02
      speaker: Mauro
      english: Nice to meet you. Don't tell me you keep bees, too.
      korean: 반가워요. 설마 그쪽도 벌을 키우세요?
    - id: s-1208-03
      speaker: Hyun
      english: I just started this spring, on the roof of my building.
      korean: 올봄에 저희 건물 옥상에서 막 시작했어요.
    - id: s-1208-04
      speaker: Mauro
      english: I've been doing it for years, and nobody ever wants to hear about it.
      korean: 저는 몇 년째 하는데 아무도 그 얘기를 듣고 싶어 하지 않아요.
    - id: s-1208-05
      speaker: Hyun
      english: I do, because half of mine flew away last week.
      korean: 저는 듣고 싶어요, 지난주에 제 벌 절반이 날아가 버렸거든요.
    - id: s-1208-06
      speaker: Gail
      english: I'll leave you to it and check on the other guests.
      korean: 그럼 두 분 얘기 나누세요. 저는 다른 손님들 좀 볼게요.
      notes:
        - phrase: leave you to it
          meaning: 하던 일 하게 자리를 비키다
          explanation: 상대가 하던 것을 계속하도록 자연스럽게 빠질 때 써요.
    - id: s-1208-07
      speaker: Mauro
      english: Okay, start from the beginning. How crowded was the box?
      korean: 자, 처음부터 말해 봐요. 벌통이 얼마나 붐볐어요?

- id: d-1209
  level: B1
  topic: Greetings
  title: Running into an ex
  voices: { Lara: female, Simon: male }
  sentences:
    - id: s-1209-00
      speaker: Lara
      english: Simon? I didn't expect to run into you here.
      korean: 사이먼? 여기서 마주칠 줄은 몰랐네.
      notes:
        - phrase: run into
          meaning: 우연히 마주치다
          explanation: 이미 '우연히'의 뜻이 들어 있어서 약속한 만남에는 쓰지 않아요.
    - id: s-1209-01
      speaker: Simon
      english: Lara, hi. It's been, what, three years now?
      korean: 라라, 안녕. 한 3년 됐나?
    - id: s-1209-02
      speaker: Lara
      english: About that. You look good. Are you still at the newspaper?
      korean: 그쯤 됐지. 좋아 보인다. 아직 신문사 다녀?
    - id: s-1209-03
      speaker: Simon
      english: No, I finally quit, like you always told me to.
      korean: 아니, 네가 늘 말하던 대로 결국 그만뒀어.
    - id: s-1209-04
      speaker: Lara
      english: I'm glad. That place was making you so unhappy.
      korean: 잘됐다. 거기 때문에 너 정말 힘들어했잖아.
    - id: s-1209-05
      speaker: Simon
      english: I heard you got married. I really am happy for you.
      korean: 결혼했다는 얘기 들었어. 진심으로 축하해.
      notes:
        - phrase: really am
          meaning: 정말로 ~하다
          explanation: am을 줄이지 않고 힘주어 말하면 빈말이 아니라는 뜻이 전해져요.
    - id: s-1209-06
      speaker: Lara
      english: Thank you. Well, I won't keep you, but it was good to see you.
      korean: 고마워. 그럼 더 안 붙잡을게, 얼굴 봐서 좋았어.
      notes:
        - phrase: I won't keep you
          meaning: 더 붙잡지 않을게
          explanation: 길에서 만난 사람과의 대화를 정중히 끝내는 말이에요.
    - id: s-1209-07
      speaker: Simon
      english: You, too. Take care of yourself, Lara.
      korean: 나도. 잘 지내, 라라.

- id: d-1210
  level: B1
  topic: Greetings
  title: Putting a face to the name
  voices: { Joelle: female, Arturo: male }
  sentences:
    - id: s-1210-00
      speaker: Joelle
      english: Wait, are you the Arturo from accounting who emails me every Friday?
      korean: 잠깐만요, 금요일마다 저한테 이메일 보내시는 회계팀 아르투로 씨세요?
    - id: s-1210-01
      speaker: Arturo
      english: That's me, and you must be the Joelle who never sends her receipts.
      korean: 맞아요, 그럼 영수증을 절대 안 보내시는 그 조엘 씨겠군요.
    - id: s-1210-02
      speaker: Joelle
      english: Guilty. It's nice to put a face to the name.
      korean: 찔리네요. 이름만 알다가 얼굴을 뵈니 반가워요.
      notes:
        - phrase: a face to the name
          meaning: 이름만 알던 사람의 얼굴
          explanation: put과 함께 써요. 메일이나 전화로만 알던 사람을 처음 만났을 때 하는 인사예요.
    - id: s-1210-03
      speaker: Arturo
      english: Likewise. Stop by my desk, and we'll sort them out together.
      korean: 저도요. 제 자리에 들르시면 같이 정리해요.

- id: d-1211
  level: B1
  topic: Greetings
  title: Thirty years at the library
  voices: { Wendell: male, Mrs. Choi: female }
  sentences:
    - id: s-1211-00
      speaker: Wendell
      english: Congratulations on your retirement. How does it feel?
      korean: 퇴임 축하드려요. 기분이 어떠세요?
    - id: s-1211-01
      speaker: Mrs. Choi
      english: I have mixed feelings, to tell you the truth.
      korean: 사실대로 말하면 시원섭섭해요.
      notes:
        - phrase: mixed feelings
          meaning: 복잡한 심정
          explanation: 기쁨과 아쉬움이 섞인 마음으로, '시원섭섭하다'에 가까워요.
    - id: s-1211-02
      speaker: Mrs. Choi
      english: I've unlocked that front door every morning for thirty years.
      korean: 30년 동안 아침마다 저 정문을 열었거든요.
    - id: s-1211-03
      speaker: Wendell
      english: You gave me my first library card when I was six.
      korean: 제가 여섯 살 때 첫 도서관 카드를 만들어 주셨죠.
    - id: s-1211-04
      speaker: Mrs. Choi
      english: And now you're taking over, so I know it's in good hands.
      korean: 이제 웬델 씨가 이어받으니 믿고 맡길 수 있겠어요.
      notes:
        - phrase: in good hands
          meaning: 믿을 만한 사람에게 맡겨진
          explanation: 후임자나 의사처럼 일을 맡은 사람을 신뢰한다는 뜻이에요.
    - id: s-1211-05
      speaker: Wendell
      english: What are you going to do with all your free time?
      korean: 이제 그 많은 시간에 뭘 하실 거예요?
    - id: s-1211-06
      speaker: Mrs. Choi
      english: I'm going to visit my sister and finally do some reading.
      korean: 언니한테 다녀오고, 드디어 책도 좀 읽으려고요.
    - id: s-1211-07
      speaker: Wendell
      english: We all wish you the best, and your chair will be waiting.
      korean: 모두 앞날에 좋은 일만 있길 빌어요. 앉으시던 의자는 그대로 둘게요.
      notes:
        - phrase: wish you the best
          meaning: 앞날의 행복을 빌다
          explanation: 새 출발을 하는 사람에게 하는 덕담이에요. 송별 카드에도 자주 적어요.

- id: d-1212
  level: B1
  topic: Greetings
  title: I've been calling you the wrong name
  voices: { Dara: female, Neville: male }
  sentences:
    - id: s-1212-00
      speaker: Neville
      english: Good morning, Donna. Beautiful day for gardening, isn't it?
      korean: 안녕하세요, 도나. 정원 일 하기 좋은 날씨죠?
    - id: s-1212-01
      speaker: Dara
      english: It is. Listen, this is a little awkward, but my name's actually Dara.
      korean: 그러네요. 저기, 좀 민망한데 제 이름은 사실 다라예요.
      notes:
        - phrase: awkward
          meaning: 어색한, 민망한
          explanation: 꺼내기 불편한 말을 하기 전에 미리 밝히면 분위기가 누그러져요.
    - id: s-1212-02
      speaker: Neville
      english: Oh, no. Have I been getting it wrong this whole time?
      korean: 이런. 제가 여태 잘못 불러 온 거예요?
      notes:
        - phrase: this whole time
          meaning: 여태껏 내내
          explanation: 뒤늦게 사실을 알고 놀랐을 때 자주 붙여요.
    - id: s-1212-03
      speaker: Dara
      english: Ever since I moved in, so about eight months.
      korean: 제가 이사 온 뒤로 쭉이니까 여덟 달쯤요.
    - id: s-1212-04
      speaker: Neville
      english: I'm so embarrassed. Why didn't you correct me?
      korean: 너무 창피하네요. 왜 고쳐 주지 않았어요?
      notes:
        - phrase: embarrassed
          meaning: 창피한
          explanation: 실수해서 얼굴이 화끈한 느낌이에요. 도덕적으로 부끄러운 건 ashamed예요.
    - id: s-1212-05
      speaker: Dara
      english: The longer I waited, the harder it got to say anything.
      korean: 미루면 미룰수록 말하기가 더 어려워졌어요.
    - id: s-1212-06
      speaker: Neville
      english: Then let me start over. Good morning, Dara.
      korean: 그럼 처음부터 다시 할게요. 안녕하세요, 다라.
    - id: s-1212-07
      speaker: Dara
      english: Good morning, Neville. Your roses are looking wonderful.
      korean: 안녕하세요, 네빌. 장미가 참 곱네요.

- id: d-1213
  level: B1
  topic: Greetings
  title: Sending regards to the family
  voices: { Mr. Osei: male, Yoonah: female }
  sentences:
    - id: s-1213-00
      speaker: Yoonah
      english: I'm flying home tomorrow to spend the holidays with my parents.
      korean: 부모님과 연휴를 보내려고 내일 비행기로 집에 가요.
    - id: s-1213-01
      speaker: Mr. Osei
      english: How nice. Please give my regards to your father.
      korean: 좋네요. 아버님께 안부 전해 주세요.
      notes:
        - phrase: give my regards to
          meaning: ~에게 안부를 전하다
          explanation: say hi to보다 격식이 있어서 어른이나 거래처에 어울려요.
    - id: s-1213-02
      speaker: Yoonah
      english: I will. He still talks about the day you took him fishing.
      korean: 그럴게요. 낚시에 데려가 주신 날 얘기를 아직도 하세요.
    - id: s-1213-03
      speaker: Mr. Osei
      english: Tell him the boat is ready whenever he is.
      korean: 언제든 오시면 배는 준비돼 있다고 전해 주세요.

- id: d-1214
  level: B1
  topic: Greetings
  title: Table twelve at the wedding
  voices: { Colby: male, Mirim: female, Groom: male-2 }
  sentences:
    - id: s-1214-00
      speaker: Colby
      english: It looks like we're both at table twelve. I'm Colby.
      korean: 우리 둘 다 12번 테이블인 것 같네요. 콜비예요.
    - id: s-1214-01
      speaker: Mirim
      english: I'm Mirim. Are you here for the bride or the groom?
      korean: 미림이에요. 신부 쪽이세요, 신랑 쪽이세요?
    - id: s-1214-02
      speaker: Colby
      english: The groom. We go way back, all the way to kindergarten.
      korean: 신랑 쪽이요. 유치원 때부터 알고 지낸 오랜 사이예요.
      notes:
        - phrase: go way back
          meaning: 오래 알고 지낸 사이다
          explanation: 옛날부터의 인연이지만 현재형으로 말해요.
    - id: s-1214-03
      speaker: Mirim
      english: Then you must have some embarrassing stories about him.
      korean: 그럼 신랑의 창피한 얘기도 좀 아시겠네요.
    - id: s-1214-04
      speaker: Colby
      english: Plenty, but I've promised to behave. How about you?
      korean: 많죠, 하지만 얌전히 있기로 약속했어요. 미림 씨는요?
    - id: s-1214-05
      speaker: Mirim
      english: I was the bride's roommate, and I actually set them up.
      korean: 신부의 룸메이트였고, 사실 제가 둘을 소개해 줬어요.
      notes:
        - phrase: set them up
          meaning: 소개팅을 주선하다
          explanation: 사귀어 보라고 두 사람을 이어 주는 거예요. 소개팅은 blind date예요.
    - id: s-1214-06
      speaker: Colby
      english: So you're the one we have to thank for all this.
      korean: 그럼 이게 다 미림 씨 덕분이군요.
    - id: s-1214-07
      speaker: Groom
      english: There you are! I see you two have already met.
      korean: 여기들 있었네요! 둘이 벌써 인사했나 봐요.
    - id: s-1214-08
      speaker: Mirim
      english: Congratulations! That was such a beautiful ceremony.
      korean: 축하해요! 정말 아름다운 예식이었어요.
      notes:
        - phrase: ceremony
          meaning: 예식
          explanation: 서약을 하는 본식이에요. 그 뒤의 피로연은 reception이라고 해요.
    - id: s-1214-09
      speaker: Colby
      english: I never thought I'd see you cry in public.
      korean: 네가 사람들 앞에서 우는 걸 보게 될 줄이야.
    - id: s-1214-10
      speaker: Groom
      english: I was fine until her dad started. Mirim, how was your flight?
      korean: 장인어른이 우시기 전까진 괜찮았어. 미림 씨, 비행은 어땠어요?
    - id: s-1214-11
      speaker: Mirim
      english: Long, but I wouldn't have missed this for the world.
      korean: 길었지만 무슨 일이 있어도 올 생각이었어요.
      notes:
        - phrase: for the world
          meaning: 세상을 다 준대도
          explanation: 부정문에 붙여, 와 줘서 고맙다는 사람에게 당연히 와야 했다고 답해요.
    - id: s-1214-12
      speaker: Groom
      english: I wish I could stay, but we have eleven more tables to greet.
      korean: 더 있고 싶은데 인사할 테이블이 열한 개나 남았어요.
      notes:
        - phrase: I wish I could
          meaning: 그럴 수 있으면 좋겠지만
          explanation: 못 한다는 말을 아쉬움을 담아 전해요. 초대를 거절할 때도 좋아요.
    - id: s-1214-13
      speaker: Colby
      english: Go on, and make sure you eat something.
      korean: 어서 가 봐, 뭐라도 꼭 챙겨 먹고.
    - id: s-1214-14
      speaker: Mirim
      english: Tell your wife to save me a dance.
      korean: 아내분한테 저랑도 한 곡 추자고 전해 줘요.
    - id: s-1214-15
      speaker: Groom
      english: My wife. That's going to take some getting used to.
      spoken: My wife. That's going to take some getting yoost to.
      korean: 아내라니. 익숙해지려면 시간이 좀 걸리겠네요.

- id: d-1215
  level: B1
  topic: Greetings
  title: Chatting with the hairdresser
  voices: { Stylist: male, Bomi: female }
  sentences:
    - id: s-1215-00
      speaker: Stylist
      english: So, do you have any exciting plans for the long weekend?
      korean: 그래서, 이번 연휴에 신나는 계획이라도 있으세요?
      notes:
        - phrase: the long weekend
          meaning: 주말 낀 연휴
          explanation: 금요일이나 월요일이 공휴일이라 사흘쯤 쉬는 주말이에요.
    - id: s-1215-01
      speaker: Bomi
      english: Nothing special. I'm just going to catch up on some sleep.
      korean: 특별한 건 없어요. 그냥 밀린 잠이나 자려고요.
      notes:
        - phrase: catch up on
          meaning: 밀린 ~을 하다
          explanation: 잠, 일, 드라마처럼 그동안 못 한 것을 뒤에 붙여요.
    - id: s-1215-02
      speaker: Stylist
      english: Has work been keeping you busy these days?
      korean: 요즘 일 때문에 바쁘셨어요?
    - id: s-1215-03
      speaker: Bomi
      english: I work at a call center, so I've been talking since eight.
      korean: 콜센터에서 일해서 8시부터 계속 말을 했어요.
    - id: s-1215-04
      speaker: Bomi
      english: Would you be offended if I just closed my eyes?
      korean: 그냥 눈 좀 감고 있으면 서운하실까요?
      notes:
        - phrase: be offended
          meaning: 기분이 상하다
          explanation: 무례해 보일 수 있는 부탁을 하기 전에 양해를 구할 때 써요.
    - id: s-1215-05
      speaker: Stylist
      english: Not in the least. Plenty of my clients prefer a quiet cut.
      korean: 전혀요. 조용히 자르는 걸 좋아하는 손님도 많아요.
    - id: s-1215-06
      speaker: Bomi
      english: Thanks for understanding. I'll be better company next time.
      korean: 이해해 주셔서 고마워요. 다음엔 말동무 잘해 드릴게요.
    - id: s-1215-07
      speaker: Stylist
      english: Just relax, and I'll tell you when it's time to look.
      korean: 편히 계세요, 거울 보실 때가 되면 말씀드릴게요.

- id: d-1216
  level: B1
  topic: Greetings
  title: An excuse to leave the conversation
  voices: { Howie: male, Selma: female }
  sentences:
    - id: s-1216-00
      speaker: Howie
      english: And that's only the first of the five reasons I changed my tires.
      korean: 그리고 그건 제가 타이어를 바꾼 다섯 가지 이유 중 첫 번째일 뿐이에요.
    - id: s-1216-01
      speaker: Selma
      english: Sorry to cut you off, but I need to catch my boss before she leaves.
      korean: 말 끊어서 죄송한데, 상사가 가기 전에 만나야 해서요.
      notes:
        - phrase: cut you off
          meaning: 말을 끊다
          explanation: 상대가 말하는 도중에 끼어들어야 할 때 Sorry to와 함께 써요.
    - id: s-1216-02
      speaker: Howie
      english: Of course. We can pick this up later.
      korean: 그럼요. 이 얘기는 나중에 이어서 하죠.
    - id: s-1216-03
      speaker: Selma
      english: It was nice chatting with you. Enjoy the rest of the evening.
      korean: 얘기 즐거웠어요. 남은 저녁 즐겁게 보내세요.

- id: d-1217
  level: B1
  topic: Greetings
  title: Meeting a client at the airport
  voices: { Junseo: male, Ms. Brandt: female }
  sentences:
    - id: s-1217-00
      speaker: Junseo
      english: Ms. Brandt? I'm Junseo Lim. We spoke on the phone last week.
      korean: 브랜트 씨세요? 임준서입니다. 지난주에 통화했었죠.
    - id: s-1217-01
      speaker: Ms. Brandt
      english: Of course. It's very kind of you to come all this way.
      korean: 그럼요. 이렇게 멀리까지 나와 주셔서 정말 감사해요.
    - id: s-1217-02
      speaker: Junseo
      english: It's my pleasure. Did you manage to get any sleep?
      korean: 별말씀을요. 잠은 좀 주무셨어요?
      notes:
        - phrase: manage to
          meaning: 어렵게라도 ~하다
          explanation: 쉽지 않은 상황인 걸 알아주면서 물을 때 써요.
    - id: s-1217-03
      speaker: Ms. Brandt
      english: Only an hour or two, so the jet lag will hit me soon.
      korean: 한두 시간밖에 못 자서 곧 시차 때문에 힘들 거예요.
      notes:
        - phrase: jet lag
          meaning: 시차로 인한 피로
          explanation: 몸이 겪는 증상이에요. 시간 차이 자체는 time difference예요.
    - id: s-1217-04
      speaker: Junseo
      english: We thought so, which is why there's nothing scheduled until tomorrow.
      korean: 그러실 것 같아서 오늘은 일정을 잡지 않았습니다.
    - id: s-1217-05
      speaker: Ms. Brandt
      english: I appreciate that. And please, call me Katrin.
      korean: 배려 감사해요. 그리고 카트린이라고 불러 주세요.
      notes:
        - phrase: I appreciate that
          meaning: 그 점 감사해요
          explanation: appreciate 뒤에는 주로 사람보다 고마운 일을 놓아요.
    - id: s-1217-06
      speaker: Junseo
      english: All right, Katrin. The car's just outside, if you'll follow me.
      korean: 알겠습니다, 카트린 씨. 차가 바로 밖에 있으니 따라오세요.
    - id: s-1217-07
      speaker: Ms. Brandt
      english: Could we stop for a bottle of water on the way out?
      korean: 나가는 길에 물 한 병만 사도 될까요?

- id: d-1218
  level: B1
  topic: Greetings
  title: When you didn't get the job
  voices: { Rafael: male, Tina: female }
  sentences:
    - id: s-1218-00
      speaker: Rafael
      english: Hey, I've been thinking about you. Are congratulations in order?
      korean: 안녕, 어떻게 됐나 궁금했어. 축하해도 되는 거야?
      notes:
        - phrase: in order
          meaning: (~하는 것이) 마땅한
          explanation: 축하나 사과를 할 만한 상황이라는 뜻이에요. 순서와는 상관없어요.
    - id: s-1218-01
      speaker: Tina
      english: I'm afraid not. They called this morning and turned me down.
      korean: 아쉽지만 아니야. 오늘 아침에 전화로 떨어졌다고 하더라.
      notes:
        - phrase: turned me down
          meaning: 나를 거절했다
          explanation: 지원자, 제안, 데이트 신청을 받아들이지 않을 때 두루 써요.
    - id: s-1218-02
      speaker: Rafael
      english: Oh, Tina, I'm sorry. I shouldn't have assumed.
      korean: 아, 티나, 미안해. 넘겨짚지 말았어야 했는데.
    - id: s-1218-03
      speaker: Tina
      english: It's okay. I was pretty sure I had it, too.
      korean: 괜찮아. 나도 붙은 줄 알았으니까.
    - id: s-1218-04
      speaker: Rafael
      english: Well, it's their loss. You would have been great.
      korean: 뭐, 그쪽이 손해지. 넌 정말 잘했을 텐데.
      notes:
        - phrase: it's their loss
          meaning: 그쪽이 손해다
          explanation: 거절당한 사람의 편을 들어 주는 위로예요.
    - id: s-1218-05
      speaker: Rafael
      english: Do you want to talk about it, or take your mind off it?
      korean: 그 얘기 하고 싶어, 아니면 잊어버리고 싶어?
    - id: s-1218-06
      speaker: Tina
      english: The second one. Tell me about anything except work.
      korean: 두 번째. 일 얘기만 빼고 아무거나 해 줘.
    - id: s-1218-07
      speaker: Rafael
      english: Then let's walk to the river, and I'll tell you about my weekend.
      korean: 그럼 강까지 걷자, 내 주말 얘기 해 줄게.

- id: d-1219
  level: B1
  topic: Greetings
  title: A familiar face I can't place
  voices: { Gwen: female, Dr. Shah: male }
  sentences:
    - id: s-1219-00
      speaker: Gwen
      english: You look so familiar. Don't I know you from somewhere?
      korean: 정말 낯이 익은데요. 어디서 뵌 적 있지 않나요?
      notes:
        - phrase: look so familiar
          meaning: 정말 낯이 익다
          explanation: 본 것 같은데 기억나지 않을 때 써요. 이름이 귀에 익으면 sound familiar예요.
    - id: s-1219-01
      speaker: Dr. Shah
      english: Try imagining me with a mask on and a bright light behind me.
      korean: 제가 마스크를 쓰고 뒤에 밝은 조명이 있다고 상상해 보세요.
    - id: s-1219-02
      speaker: Gwen
      english: You're my dentist! I've never seen you outside the office.
      korean: 저희 치과 선생님이시네요! 병원 밖에서는 뵌 적이 없어서요.
    - id: s-1219-03
      speaker: Dr. Shah
      english: It happens all the time, and I'll pretend I didn't see that candy.
      korean: 늘 있는 일이에요. 그 사탕은 못 본 걸로 할게요.

- id: d-1220
  level: B1
  topic: Greetings
  title: Back from parental leave
  voices: { Moira: female, Stefan: male }
  sentences:
    - id: s-1220-00
      speaker: Stefan
      english: Moira, it's so good to have you back!
      korean: 모이라, 돌아와서 정말 좋네요!
      notes:
        - phrase: good to have you back
          meaning: 돌아와서 좋다
          explanation: 그동안 빈자리를 느꼈다는 마음이 담긴 환영 인사예요.
    - id: s-1220-01
      speaker: Moira
      english: Thanks. It feels strange to be wearing real clothes again.
      korean: 고마워요. 제대로 된 옷을 다시 입으니까 어색하네요.
    - id: s-1220-02
      speaker: Stefan
      english: How's the little one? He must be crawling by now.
      korean: 아기는 잘 있어요? 지금쯤 기어다니겠네요.
      notes:
        - phrase: the little one
          meaning: 아기, 꼬마
          explanation: 남의 어린 자녀를 다정하게 가리켜요. 이름이 생각 안 날 때도 편해요.
    - id: s-1220-03
      speaker: Moira
      english: He is. I dropped him off at daycare an hour ago.
      korean: 맞아요. 한 시간 전에 어린이집에 데려다줬어요.
    - id: s-1220-04
      speaker: Stefan
      english: The first day is the hardest. Were there any tears?
      korean: 첫날이 제일 힘들죠. 울지는 않았어요?
    - id: s-1220-05
      speaker: Moira
      english: Only mine. So, fill me in on what I've missed.
      korean: 저만 울었어요. 자, 그동안 있었던 일 좀 알려 줘요.
      notes:
        - phrase: fill me in on
          meaning: ~에 대해 알려 주다
          explanation: 없는 사이에 놓친 내용을 채워 달라는 뜻이에요.
    - id: s-1220-06
      speaker: Stefan
      english: We have a new manager and a much worse coffee machine.
      korean: 팀장님이 새로 왔고 커피 머신은 훨씬 나빠졌어요.
    - id: s-1220-07
      speaker: Stefan
      english: Get settled first, and I'll go over the projects at ten.
      korean: 먼저 자리 정리하세요. 프로젝트는 10시에 설명할게요.

- id: d-1221
  level: B1
  topic: Greetings
  title: Online friends meet at last
  voices: { Kit: female, Dohyun: male }
  sentences:
    - id: s-1221-00
      speaker: Kit
      english: Excuse me, are you by any chance Silver Fox?
      korean: 저기, 혹시 실버 폭스 님이세요?
    - id: s-1221-01
      speaker: Dohyun
      english: I am, but please don't say that so loudly in public.
      korean: 맞는데, 밖에서는 그렇게 크게 말하지 말아 주세요.
    - id: s-1221-02
      speaker: Kit
      english: I can't believe we're finally meeting face to face.
      korean: 드디어 얼굴을 보고 만나다니 믿기지 않아요.
      notes:
        - phrase: face to face
          meaning: 얼굴을 마주하고
          explanation: "'대면'에 해당해요. '오프라인에서 만나다'도 이렇게 말하면 자연스러워요."
    - id: s-1221-03
      speaker: Dohyun
      english: Five years of gaming together, and suddenly I feel shy.
      korean: 5년이나 같이 게임했는데 갑자기 쑥스럽네요.
    - id: s-1221-04
      speaker: Kit
      english: Me, too. You're not at all how I pictured you.
      korean: 저도요. 제가 상상했던 모습이랑 전혀 달라요.
      notes:
        - phrase: pictured
          meaning: 머릿속에 그렸다
          explanation: picture를 동사로 쓰면 모습을 상상한다는 뜻이에요.
    - id: s-1221-05
      speaker: Dohyun
      english: What were you expecting me to look like?
      korean: 어떻게 생겼을 줄 알았는데요?
    - id: s-1221-06
      speaker: Kit
      english: Much older, because you're always complaining about your back.
      korean: 훨씬 나이 든 분이요, 맨날 허리 아프다고 하셔서요.
    - id: s-1221-07
      speaker: Dohyun
      english: That's fair. Let's get a table before the others arrive.
      korean: 그럴 만하네요. 다른 사람들 오기 전에 자리 잡아요.

- id: d-1222
  level: B1
  topic: Greetings
  title: Congratulations to the winner
  voices: { Rival: male, Yejin: female }
  sentences:
    - id: s-1222-00
      speaker: Rival
      english: Congratulations. You beat me fair and square today.
      korean: 축하해요. 오늘은 제가 깨끗하게 졌네요.
      notes:
        - phrase: fair and square
          meaning: 정정당당하게
          explanation: 운이나 판정 탓을 하지 않고 결과를 인정할 때 써요.
    - id: s-1222-01
      speaker: Yejin
      english: Thanks, but it could have gone either way in that last set.
      korean: 고마워요, 하지만 마지막 세트는 누가 이겨도 이상하지 않았어요.
    - id: s-1222-02
      speaker: Rival
      english: Your serve has improved a lot since last summer.
      korean: 작년 여름보다 서브가 많이 늘었던데요.
    - id: s-1222-03
      speaker: Yejin
      english: I've been working on it. I hope we get to play again soon.
      korean: 계속 연습했거든요. 곧 또 경기할 수 있으면 좋겠어요.

- id: d-1223
  level: B1
  topic: Greetings
  title: Did he really mean let's have lunch?
  voices: { Sungjae: male, Brooke: female }
  sentences:
    - id: s-1223-00
      speaker: Sungjae
      english: Can I ask you something about American manners?
      korean: 미국식 예절에 대해 뭐 좀 물어봐도 돼?
    - id: s-1223-01
      speaker: Brooke
      english: Go for it, but I can't promise I'll know the answer.
      korean: 물어봐, 답을 알 거라고 장담은 못 하지만.
    - id: s-1223-02
      speaker: Sungjae
      english: My neighbor said we should hang out sometime, and then he never called.
      korean: 이웃이 언제 한번 보자고 해 놓고 연락이 없어.
      notes:
        - phrase: sometime
          meaning: 언제 한번
          explanation: 정해지지 않은 미래예요. s가 붙은 sometimes는 '가끔'이에요.
    - id: s-1223-03
      speaker: Brooke
      english: Did he mention a day or a place?
      korean: 날짜나 장소를 말했어?
    - id: s-1223-04
      speaker: Sungjae
      english: No, but he sounded so excited about the idea.
      korean: 아니, 그런데 정말 신나서 말하는 것 같았어.
    - id: s-1223-05
      speaker: Brooke
      english: He was probably just being friendly, so don't take it personally.
      korean: 그냥 친절하게 군 걸 테니까 마음에 담아 두지 마.
      notes:
        - phrase: take it personally
          meaning: 나를 겨냥한 걸로 받아들이다
          explanation: 상대가 나를 싫어해서 그런 게 아니라고 달랠 때 don't와 함께 써요.
    - id: s-1223-06
      speaker: Sungjae
      english: Why would you say it if you didn't mean it?
      korean: 진심이 아니면 왜 그런 말을 해?
      notes:
        - phrase: mean it
          meaning: 진심이다
          explanation: 빈말이 아니라고 할 때는 I mean it이라고 해요.
    - id: s-1223-07
      speaker: Brooke
      english: Don't you have anything like that in Korean?
      korean: 한국어에는 그런 말 없어?
    - id: s-1223-08
      speaker: Sungjae
      english: Well, we often say we should have a meal together someday.
      korean: 음, 언제 밥 한번 먹자는 말은 자주 하지.
    - id: s-1223-09
      speaker: Brooke
      english: And how many of those meals have you actually had?
      korean: 그중에 실제로 먹은 밥은 몇 번이야?
    - id: s-1223-10
      speaker: Sungjae
      english: Hardly any. Okay, I see what you mean.
      korean: 거의 없지. 그래, 무슨 말인지 알겠다.
    - id: s-1223-11
      speaker: Sungjae
      english: But what if I really do want to get to know him?
      korean: 그런데 정말로 그 사람이랑 친해지고 싶으면 어떡해?
      notes:
        - phrase: get to know
          meaning: 알아 가다, 친해지다
          explanation: 시간을 두고 서서히 알게 되는 과정을 말해요.
    - id: s-1223-12
      speaker: Brooke
      english: Then make the first move, and suggest something specific.
      korean: 그럼 네가 먼저 나서서 구체적으로 제안해 봐.
      notes:
        - phrase: make the first move
          meaning: 먼저 다가가다
          explanation: 친구 사이나 연애에서 상대를 기다리지 않고 먼저 행동하는 거예요.
    - id: s-1223-13
      speaker: Sungjae
      english: Like asking him over to watch the game on Sunday?
      korean: 일요일에 경기 보러 오라고 하는 것처럼?
    - id: s-1223-14
      speaker: Brooke
      english: Exactly. If he's busy but interested, he'll offer another day.
      korean: 바로 그거야. 바빠도 마음이 있으면 다른 날을 말할 거야.
    - id: s-1223-15
      speaker: Sungjae
      english: All right, I'll knock on his door tonight.
      korean: 좋아, 오늘 저녁에 문을 두드려 볼게.

- id: d-1224
  level: B1
  topic: Greetings
  title: Dropping by without calling
  voices: { Vera: female, Lamar: male }
  sentences:
    - id: s-1224-00
      speaker: Lamar
      english: Surprise! I was in the neighborhood and thought I'd say hello.
      korean: 짠! 근처에 왔다가 인사나 할까 해서.
      notes:
        - phrase: in the neighborhood
          meaning: 근처에 와 있는
          explanation: 예고 없이 들른 이유를 댈 때 흔히 하는 말이에요.
    - id: s-1224-01
      speaker: Vera
      english: Lamar! I wasn't expecting anyone, as you can see.
      korean: 라마! 보다시피 누가 올 줄은 몰랐어.
    - id: s-1224-02
      speaker: Lamar
      english: Have I caught you at a bad time?
      korean: 내가 곤란할 때 왔나?
      notes:
        - phrase: at a bad time
          meaning: 곤란한 때에
          explanation: catch와 함께 써서 방문이나 전화가 방해되는지 물어요.
    - id: s-1224-03
      speaker: Vera
      english: Kind of. I'm in the middle of painting the bathroom.
      korean: 좀 그렇긴 해. 한창 욕실에 페인트칠하는 중이거든.
      notes:
        - phrase: in the middle of
          meaning: 한창 ~하는 중인
          explanation: 도중에 멈추기 어렵다는 느낌이 있어요. 뒤에 명사나 -ing가 와요.
    - id: s-1224-04
      speaker: Lamar
      english: I should have texted first. I'll come back another day.
      korean: 먼저 문자할 걸 그랬다. 다른 날 다시 올게.
    - id: s-1224-05
      speaker: Vera
      english: I'd invite you in, but there's nowhere to sit.
      korean: 들어오라고 하고 싶은데 앉을 데가 없어.
    - id: s-1224-06
      speaker: Lamar
      english: Don't worry about it. Are you around on Thursday evening?
      korean: 신경 쓰지 마. 목요일 저녁에는 집에 있어?
    - id: s-1224-07
      speaker: Vera
      english: Yes, come at seven, and the paint will be dry by then.
      korean: 응, 7시에 와, 그때쯤이면 페인트도 말랐을 거야.

- id: d-1225
  level: B1
  topic: Greetings
  title: Small talk before the interview
  voices: { Recruiter: female, Gunwoo: male }
  sentences:
    - id: s-1225-00
      speaker: Recruiter
      english: You must be Gunwoo. Sorry to keep you waiting.
      korean: 건우 씨죠? 기다리게 해서 죄송해요.
      notes:
        - phrase: keep you waiting
          meaning: 기다리게 하다
          explanation: 잠깐 기다린 손님에게도 예의상 하는 인사예요.
    - id: s-1225-01
      speaker: Gunwoo
      english: Not at all. Thank you for taking the time to see me.
      korean: 아닙니다. 시간 내 주셔서 감사합니다.
      notes:
        - phrase: taking the time
          meaning: 시간을 내 주는 것
          explanation: 천천히 하라는 take your time과 달리 the를 쓰면 일부러 시간을 낸다는 뜻이에요.
    - id: s-1225-02
      speaker: Recruiter
      english: Did you have any trouble getting here in the snow?
      korean: 눈길에 오시느라 힘들지 않으셨어요?
    - id: s-1225-03
      speaker: Gunwoo
      english: I left early just in case, so I had time to walk around.
      korean: 혹시 몰라 일찍 나와서 주변을 둘러볼 시간도 있었습니다.
    - id: s-1225-04
      speaker: Recruiter
      english: Then you've probably discovered the bakery on the corner.
      korean: 그럼 모퉁이에 있는 빵집도 발견하셨겠네요.
    - id: s-1225-05
      speaker: Gunwoo
      english: I have, and it's one more reason I'd like to work here.
      korean: 네, 여기서 일하고 싶은 이유가 하나 더 늘었습니다.
    - id: s-1225-06
      speaker: Recruiter
      english: Can I get you some water before we head upstairs?
      korean: 올라가기 전에 물 좀 드릴까요?
    - id: s-1225-07
      speaker: Gunwoo
      english: I'm all set, thank you. I'm ready when you are.
      korean: 괜찮습니다, 감사합니다. 저는 언제든 준비됐습니다.
      notes:
        - phrase: I'm all set
          meaning: 저는 괜찮아요
          explanation: 필요한 게 다 있다는 뜻으로, 권유를 사양할 때도 써요.

- id: d-1226
  level: B1
  topic: Greetings
  title: I waved, but you didn't see me
  voices: { Cass: female, Milo: male }
  sentences:
    - id: s-1226-00
      speaker: Cass
      english: I waved at you downtown yesterday, and you walked right past me.
      korean: 어제 시내에서 너한테 손 흔들었는데 그냥 지나가더라.
    - id: s-1226-01
      speaker: Milo
      english: Did I? I promise I wasn't ignoring you on purpose.
      korean: 내가? 맹세코 일부러 모른 척한 건 아니야.
      notes:
        - phrase: ignoring
          meaning: 모른 척하는
          explanation: 보고도 반응하지 않는 거예요. 깔본다는 뜻의 '무시'는 look down on이에요.
    - id: s-1226-02
      speaker: Milo
      english: Without my glasses, I wouldn't recognize my own mother.
      korean: 안경이 없으면 우리 엄마도 못 알아볼걸.
    - id: s-1226-03
      speaker: Cass
      english: Good, I was afraid I'd done something to upset you.
      korean: 다행이다, 내가 뭐 기분 상하게 했나 걱정했거든.

- id: d-1227
  level: B1
  topic: Greetings
  title: Hello from the apartment below
  voices: { Ines: female, Barry: male }
  sentences:
    - id: s-1227-00
      speaker: Ines
      english: Hi, I don't think we've met. I live right below you.
      korean: 안녕하세요, 처음 뵙는 것 같네요. 바로 아래층에 살아요.
      notes:
        - phrase: don't think we've met
          meaning: 초면인 것 같다
          explanation: 먼저 다가가 자기소개를 시작할 때 쓰는 말이에요.
    - id: s-1227-01
      speaker: Barry
      english: Uh-oh. If this is about the noise, I can explain.
      korean: 이런. 소음 때문이라면 설명드릴 수 있어요.
    - id: s-1227-02
      speaker: Ines
      english: No, I just thought it was about time I introduced myself.
      korean: 아니에요, 이제 인사드릴 때가 됐다 싶어서요.
      notes:
        - phrase: about time
          meaning: 진작 ~할 때
          explanation: 좀 늦었다는 느낌이 있고, 뒤의 동사는 과거형을 써요.
    - id: s-1227-03
      speaker: Barry
      english: That's a relief. I'm Barry, and the piano is my daughter's.
      korean: 다행이네요. 저는 배리고, 피아노는 제 딸이 치는 거예요.
    - id: s-1227-04
      speaker: Ines
      english: I'm Ines. She's really coming along with that waltz.
      korean: 이네스예요. 따님 왈츠 실력이 부쩍 늘고 있던데요.
      notes:
        - phrase: coming along
          meaning: 나아지고 있는
          explanation: 실력이나 작업이 순조롭게 진척될 때 써요.
    - id: s-1227-05
      speaker: Barry
      english: So you can hear it. Please tell us if it ever bothers you.
      korean: 들리긴 하는군요. 거슬리시면 꼭 말씀해 주세요.
    - id: s-1227-06
      speaker: Ines
      english: I enjoy it, as long as it's not before eight on Sundays.
      korean: 일요일 8시 전만 아니면 저는 듣기 좋아요.
    - id: s-1227-07
      speaker: Barry
      english: You have my word. Let's exchange numbers in case anything comes up.
      korean: 약속드릴게요. 무슨 일 있을지 모르니 번호 교환해요.

- id: d-1228
  level: B1
  topic: Greetings
  title: The last night of the exchange program
  voices: { Chiara: female, Woobin: male }
  sentences:
    - id: s-1228-00
      speaker: Chiara
      english: So this is it. What time does your shuttle come?
      korean: 이제 정말 끝이구나. 셔틀은 몇 시에 와?
      notes:
        - phrase: this is it
          meaning: 드디어 그때가 왔다
          explanation: 이별이나 결전처럼 기다리거나 미뤄 온 순간이 닥쳤을 때 써요.
    - id: s-1228-01
      speaker: Woobin
      english: Four in the morning, so we should say goodbye now.
      korean: 새벽 4시라서 지금 인사해야 해.
    - id: s-1228-02
      speaker: Chiara
      english: I could get up and see you off, you know.
      korean: 내가 일어나서 배웅해도 되는데.
      notes:
        - phrase: see you off
          meaning: 배웅하다
          explanation: 공항이나 역처럼 떠나는 곳까지 나가서 보내 주는 거예요.
    - id: s-1228-03
      speaker: Woobin
      english: Please don't. I'm terrible at goodbyes even when I'm awake.
      korean: 그러지 마. 난 잠이 깨 있을 때도 작별 인사를 잘 못해.
    - id: s-1228-04
      speaker: Chiara
      english: Do you remember how we met on the first day?
      korean: 첫날 우리 어떻게 만났는지 기억나?
    - id: s-1228-05
      speaker: Woobin
      english: We both sat in the wrong class for forty minutes.
      korean: 둘 다 엉뚱한 수업에 40분이나 앉아 있었잖아.
    - id: s-1228-06
      speaker: Chiara
      english: And we were both too polite to get up and leave.
      korean: 그리고 둘 다 예의 차리느라 일어나서 나가지도 못했고.
    - id: s-1228-07
      speaker: Woobin
      english: I wouldn't have made it through this year without you.
      korean: 네가 없었으면 올 한 해 못 버텼을 거야.
      notes:
        - phrase: made it through
          meaning: 끝까지 버텨 냈다
          explanation: 힘든 기간을 무사히 지나왔다는 뜻이에요.
    - id: s-1228-08
      speaker: Chiara
      english: Stop it, or you're going to make me cry.
      korean: 그만해, 그러다 나 울리겠다.
    - id: s-1228-09
      speaker: Woobin
      english: Everyone says they'll stay friends, and then they drift apart.
      korean: 다들 계속 친구로 지내자고 해 놓고 멀어지잖아.
      notes:
        - phrase: drift apart
          meaning: 서서히 멀어지다
          explanation: 물에 뜬 것들이 떠내려가듯 특별한 이유 없이 소원해지는 거예요.
    - id: s-1228-10
      speaker: Chiara
      english: Then let's pick a day, like the first Sunday of every month.
      korean: 그럼 날을 정하자, 매달 첫째 일요일처럼.
    - id: s-1228-11
      speaker: Woobin
      english: Your morning would be my evening, so that could work.
      korean: 네 아침이 내 저녁이니까 그러면 되겠다.
    - id: s-1228-12
      speaker: Chiara
      english: And if you're ever in Italy, you have a place to stay.
      korean: 그리고 언제든 이탈리아에 오면 잘 곳은 있는 거야.
      notes:
        - phrase: if you're ever in
          meaning: 언제든 ~에 오게 되면
          explanation: 헤어지며 자기가 사는 곳으로 초대할 때 쓰는 말이에요.
    - id: s-1228-13
      speaker: Woobin
      english: Be careful, because I might take you up on that.
      korean: 조심해, 나 그 말 믿고 진짜 갈지도 몰라.
      notes:
        - phrase: take you up on
          meaning: 제안을 받아들이다
          explanation: 상대가 베푼 호의에 실제로 응하겠다는 뜻이에요.
    - id: s-1228-14
      speaker: Chiara
      english: I'm counting on it. Now go finish packing.
      korean: 꼭 그러길 기대할게. 이제 가서 짐 마저 싸.
    - id: s-1228-15
      speaker: Woobin
      english: I'll message you as soon as I land.
      korean: 도착하자마자 메시지 보낼게.

- id: d-1229
  level: B1
  topic: Greetings
  title: Excuse the messy hands
  voices: { Potter: female, Landlord: male }
  sentences:
    - id: s-1229-00
      speaker: Landlord
      english: Hello, I'm the new owner of the building, and I wanted to introduce myself.
      korean: 안녕하세요, 새 건물주인데 인사드리고 싶어서 왔어요.
    - id: s-1229-01
      speaker: Potter
      english: Pleased to meet you. You'll have to excuse the clay on my hands.
      korean: 만나서 반갑습니다. 손에 흙이 묻은 건 양해해 주세요.
      notes:
        - phrase: You'll have to excuse
          meaning: ~은 양해해 주세요
          explanation: 지저분한 집이나 옷차림처럼 당장 어쩔 수 없는 것을 사과할 때 써요.
    - id: s-1229-02
      speaker: Landlord
      english: Please don't get up. I can see you've got your hands full.
      korean: 일어나지 마세요. 한창 바쁘신 것 같네요.
    - id: s-1229-03
      speaker: Potter
      english: Come back after five, and I'll give you a proper tour.
      korean: 5시 넘어서 다시 오시면 제대로 구경시켜 드릴게요.

- id: d-1230
  level: B1
  topic: Greetings
  title: What should I call you?
  voices: { Dr. Webb: female, Chanho: male }
  sentences:
    - id: s-1230-00
      speaker: Chanho
      english: Excuse me, Teacher. I'm your new graduate student, Chanho.
      korean: 실례합니다, 선생님. 새로 온 대학원생 찬호입니다.
    - id: s-1230-01
      speaker: Dr. Webb
      english: Oh, come in. I've been looking forward to meeting you.
      korean: 아, 들어와요. 안 그래도 만나 보고 싶었어요.
    - id: s-1230-02
      speaker: Dr. Webb
      english: Just so you know, we don't usually call people Teacher here.
      korean: 참고로 여기서는 보통 '티처'를 호칭으로 쓰지 않아요.
    - id: s-1230-03
      speaker: Chanho
      english: I didn't realize that. How should I address you?
      korean: 그건 몰랐습니다. 어떻게 불러 드리면 될까요?
      notes:
        - phrase: address you
          meaning: (호칭으로) 부르다
          explanation: address에는 주소 말고도 어떤 호칭을 쓴다는 뜻이 있어요.
    - id: s-1230-04
      speaker: Dr. Webb
      english: In this lab, we're all on a first-name basis.
      korean: 이 연구실에서는 다들 서로 이름을 불러요.
      notes:
        - phrase: on a first-name basis
          meaning: 서로 이름을 부르는 사이인
          explanation: 직함 없이 부를 만큼 격의 없는 관계라는 뜻이에요.
    - id: s-1230-05
      speaker: Chanho
      english: Calling a professor Janet feels a little rude to me.
      korean: 교수님을 재닛이라고 부르는 건 저한테는 좀 무례하게 느껴져요.
    - id: s-1230-06
      speaker: Dr. Webb
      english: Then Dr. Webb is fine, or whatever you're comfortable with.
      korean: 그럼 웹 박사라고 해도 되고, 편한 대로 불러요.
      notes:
        - phrase: whatever you're comfortable with
          meaning: 뭐든 편한 대로
          explanation: 강요하지 않고 상대에게 선택을 맡기는 말이에요.
    - id: s-1230-07
      speaker: Chanho
      english: I'll start with Dr. Webb and try Janet next semester.
      korean: 웹 박사님으로 시작하고 재닛은 다음 학기에 시도해 보겠습니다.

- id: d-1231
  level: B1
  topic: Greetings
  title: Opening day at her own shop
  voices: { Ezra: male, Nomi: female }
  sentences:
    - id: s-1231-00
      speaker: Ezra
      english: Look at this place! You actually pulled it off.
      korean: 가게 좀 봐! 정말 해냈구나.
      notes:
        - phrase: pulled it off
          meaning: (어려운 일을) 해냈다
          explanation: 될까 싶던 일을 성공시켰을 때 써요.
    - id: s-1231-01
      speaker: Nomi
      english: I'm so glad you could come. We didn't finish painting until midnight.
      korean: 와 줘서 정말 기뻐. 페인트칠을 자정에야 끝냈어.
    - id: s-1231-02
      speaker: Ezra
      english: I brought you a plant. It's supposed to bring good luck.
      korean: 화분 하나 가져왔어. 행운을 가져다준대.
    - id: s-1231-03
      speaker: Nomi
      english: I'll need it. I keep worrying that nobody will come.
      korean: 행운이 꼭 필요해. 아무도 안 올까 봐 자꾸 걱정돼.
    - id: s-1231-04
      speaker: Ezra
      english: There are six people looking in the window right now.
      korean: 지금도 여섯 명이 창문으로 들여다보고 있어.
    - id: s-1231-05
      speaker: Ezra
      english: You've come a long way from selling soap out of your car.
      korean: 차에서 비누 팔던 때에 비하면 정말 많이 컸다.
      notes:
        - phrase: come a long way
          meaning: 크게 발전했다
          explanation: 처음과 비교하며 그동안의 노력을 인정해 주는 말이에요.
    - id: s-1231-06
      speaker: Nomi
      english: I couldn't have done it without friends like you.
      korean: 너 같은 친구들이 없었으면 못 했을 거야.
      notes:
        - phrase: couldn't have done it
          meaning: 해내지 못했을 것이다
          explanation: 축하를 받고 공을 돌릴 때 without과 함께 써요.
    - id: s-1231-07
      speaker: Ezra
      english: Go open the door, and I'll be your first customer.
      korean: 가서 문 열어, 내가 첫 손님 할게.

- id: d-1232
  level: B1
  topic: Greetings
  title: Stuck in the same long line
  voices: { Marla: female, Quinn: male }
  sentences:
    - id: s-1232-00
      speaker: Marla
      english: Is it just me, or has this line stopped moving?
      korean: 제 기분 탓인가요, 아니면 줄이 멈춘 건가요?
      notes:
        - phrase: Is it just me
          meaning: 저만 그런가요?
          explanation: 같은 상황에 있는 낯선 사람에게 말을 트기 좋아요. 뒤에 or를 이어요.
    - id: s-1232-01
      speaker: Quinn
      english: I've been looking at the same poster for twenty minutes.
      korean: 저도 20분째 같은 포스터만 보고 있어요.
    - id: s-1232-02
      speaker: Marla
      english: Have you seen this band play live before?
      spoken: Have you seen this band play lighve before?
      korean: 이 밴드 라이브 공연 보신 적 있어요?
    - id: s-1232-03
      speaker: Quinn
      english: This will be my ninth time, believe it or not.
      korean: 믿기지 않겠지만 이번이 아홉 번째예요.
      notes:
        - phrase: believe it or not
          meaning: 믿기지 않겠지만
          explanation: 의외의 사실을 말할 때 문장 앞이나 끝에 붙여요.
    - id: s-1232-04
      speaker: Marla
      english: Wow. It's my first, and my friend canceled at the last minute.
      korean: 와. 저는 처음인데 친구가 막판에 취소했어요.
      notes:
        - phrase: at the last minute
          meaning: 막판에
          explanation: 약속이나 마감 직전을 말해요. 꼭 1분 전이라는 뜻은 아니에요.
    - id: s-1232-05
      speaker: Quinn
      english: You're welcome to stand with us. We know the best spot.
      korean: 저희랑 같이 보셔도 돼요. 제일 좋은 자리를 알거든요.
    - id: s-1232-06
      speaker: Marla
      english: Are you sure? I don't want to get in the way.
      korean: 정말요? 방해가 되고 싶진 않은데요.
    - id: s-1232-07
      speaker: Quinn
      english: I'm sure. I'm Quinn, and I'll introduce the others inside.
      korean: 정말이에요. 저는 퀸이고, 다른 친구들은 안에서 소개할게요.

- id: d-1233
  level: B1
  topic: Greetings
  title: Thinking of you after the surgery
  voices: { Nolan: male, Bea: female }
  sentences:
    - id: s-1233-00
      speaker: Nolan
      english: I'm just calling to see how your mom's operation went.
      korean: 어머니 수술 어떻게 됐는지 궁금해서 전화했어.
    - id: s-1233-01
      speaker: Bea
      english: It went well, and she's already complaining about the food.
      korean: 잘됐어, 벌써 병원 밥 불평을 하셔.
    - id: s-1233-02
      speaker: Nolan
      english: That's a good sign. Let her know she's in my thoughts.
      korean: 좋은 징조네. 얼른 나으시길 바란다고 전해 드려.
      notes:
        - phrase: in my thoughts
          meaning: 마음으로 함께하는
          explanation: 아프거나 힘든 사람을 걱정하고 있다고 전하는 말이에요.
    - id: s-1233-03
      speaker: Bea
      english: I will. It was sweet of you to remember the date.
      korean: 그럴게. 날짜를 기억해 주다니 고마워.

- id: d-1234
  level: B1
  topic: Greetings
  title: Meeting my brother's fiancée
  voices: { Alec: male, Rowan: female, Drew: male-2 }
  sentences:
    - id: s-1234-00
      speaker: Drew
      english: Alec, this is Rowan. Rowan, meet my big brother.
      korean: 형, 이쪽은 로언이야. 로언, 우리 형이야.
    - id: s-1234-01
      speaker: Alec
      english: At last! I was starting to think he'd made you up.
      korean: 드디어 뵙네요! 얘가 지어낸 사람인가 싶던 참이었어요.
      notes:
        - phrase: made you up
          meaning: 지어냈다
          explanation: make up은 없는 이야기나 핑계를 꾸며 낸다는 뜻이에요.
    - id: s-1234-02
      speaker: Rowan
      english: I'm sorry it's taken so long. I work most weekends.
      korean: 이렇게 늦어져서 죄송해요. 주말에 거의 일하거든요.
    - id: s-1234-03
      speaker: Alec
      english: He says you're a firefighter, which is very impressive.
      korean: 소방관이시라고 들었는데 정말 대단하세요.
    - id: s-1234-04
      speaker: Rowan
      english: And I hear you're the one who taught him to cook.
      korean: 이 사람한테 요리를 가르친 분이시라고 들었어요.
      notes:
        - phrase: I hear
          meaning: ~라고 들었어요
          explanation: 전해 들은 이야기로 말문을 열 때는 현재형으로도 많이 말해요.
    - id: s-1234-05
      speaker: Drew
      english: I knew you two would hit it off.
      korean: 둘이 잘 통할 줄 알았다니까.
      notes:
        - phrase: hit it off
          meaning: 금방 죽이 맞다
          explanation: 처음 만나자마자 서로 마음이 잘 맞을 때 써요.
    - id: s-1234-06
      speaker: Alec
      english: I've never seen him this happy, so welcome to the family.
      korean: 얘가 이렇게 행복해하는 건 처음 봐요. 가족이 된 걸 환영해요.
    - id: s-1234-07
      speaker: Rowan
      english: Thank you. I was more nervous about today than I expected.
      korean: 고맙습니다. 오늘 생각보다 많이 긴장했거든요.

- id: d-1235
  level: B1
  topic: Greetings
  title: A new citizen
  voices: { Lupe: female, Mr. Seo: male }
  sentences:
    - id: s-1235-00
      speaker: Lupe
      english: Why are you all dressed up on a Wednesday, Mr. Seo?
      korean: 서 선생님, 수요일에 왜 그렇게 차려입으셨어요?
      notes:
        - phrase: all dressed up
          meaning: 한껏 차려입은
          explanation: 평소보다 격식 있게 입은 사람에게 써요. 남녀 모두에게 써요.
    - id: s-1235-01
      speaker: Mr. Seo
      english: I just came from my citizenship ceremony at the courthouse.
      korean: 법원에서 시민권 선서식을 하고 오는 길이에요.
    - id: s-1235-02
      speaker: Lupe
      english: That's wonderful news! Why didn't you tell anyone?
      korean: 정말 좋은 소식이네요! 왜 아무한테도 말 안 하셨어요?
    - id: s-1235-03
      speaker: Mr. Seo
      english: I didn't want to make a big deal out of it.
      korean: 요란하게 알리고 싶지 않았어요.
      notes:
        - phrase: make a big deal
          meaning: 큰일처럼 다루다
          explanation: 별일 아닌 듯 넘어가고 싶을 때 부정문으로 자주 써요.
    - id: s-1235-04
      speaker: Lupe
      english: But it is a big deal. How long have you been waiting?
      korean: 그래도 대단한 일이잖아요. 얼마나 기다리셨어요?
    - id: s-1235-05
      speaker: Mr. Seo
      english: Fourteen years. I got a little emotional when they called my name.
      korean: 14년이요. 제 이름을 부를 때 좀 울컥했어요.
      notes:
        - phrase: got a little emotional
          meaning: 조금 울컥했다
          explanation: 울었다고 직접 말하지 않고 감정이 북받쳤다고 표현해요.
    - id: s-1235-06
      speaker: Lupe
      english: Of course you did. Come over tonight, and we'll have a toast.
      korean: 당연히 그러셨겠죠. 오늘 저녁에 오세요, 같이 건배해요.
    - id: s-1235-07
      speaker: Mr. Seo
      english: I'd like that. I'll ask my wife what time works.
      korean: 좋지요. 몇 시가 좋을지 아내에게 물어볼게요.

- id: d-1236
  level: B1
  topic: Greetings
  title: Calling it a night
  voices: { Hugh: male, Petra: female }
  sentences:
    - id: s-1236-00
      speaker: Hugh
      english: I can barely keep my eyes open, so I'm going to call it a night.
      korean: 눈이 자꾸 감겨서 오늘은 이만 자러 갈게.
      notes:
        - phrase: call it a night
          meaning: 오늘 밤은 여기까지 하다
          explanation: 저녁 모임이나 일을 마칠 때 써요. 낮에 일을 끝낼 때는 call it a day예요.
    - id: s-1236-01
      speaker: Petra
      english: Sleep well. There are extra blankets in the hall closet.
      korean: 잘 자. 복도 벽장에 여분 담요 있어.
    - id: s-1236-02
      speaker: Hugh
      english: Thanks again for putting me up on such short notice.
      korean: 갑자기 연락했는데 재워 줘서 다시 한번 고마워.
      notes:
        - phrase: putting me up
          meaning: 나를 재워 주는 것
          explanation: 집에 묵게 해 준다는 뜻이에요. 참는다는 put up with와는 달라요.
    - id: s-1236-03
      speaker: Petra
      english: Anytime. Come down whenever you smell coffee.
      korean: 언제든지. 커피 냄새 나면 아무 때나 내려와.

- id: d-1237
  level: B1
  topic: Greetings
  title: A call to my old coach
  voices: { Coach: male, Tamar: female }
  sentences:
    - id: s-1237-00
      speaker: Tamar
      english: Coach Reyes, it's Tamar. I know this call is out of the blue.
      korean: 레예스 코치님, 타마르예요. 뜬금없는 전화인 거 알아요.
      notes:
        - phrase: out of the blue
          meaning: 뜬금없이
          explanation: 맑은 하늘의 벼락처럼 예고가 전혀 없었다는 뜻이에요.
    - id: s-1237-01
      speaker: Coach
      english: Tamar! What a nice surprise. What made you think of me?
      korean: 타마르! 이렇게 반가울 수가. 어쩐 일로 내 생각을 다 했니?
    - id: s-1237-02
      speaker: Tamar
      english: I ran my first marathon today, and you came to mind.
      korean: 오늘 첫 마라톤을 뛰었는데 코치님 생각이 났어요.
      notes:
        - phrase: came to mind
          meaning: 문득 떠올랐다
          explanation: 애쓰지 않았는데 생각난 사람이나 일을 주어로 써요.
    - id: s-1237-03
      speaker: Coach
      english: You finished a marathon? You used to hide during warm-ups.
      spoken: You finished a marathon? You yoost to hide during warm-ups.
      korean: 네가 마라톤을 완주했다고? 준비 운동 때마다 숨던 애가.
    - id: s-1237-04
      speaker: Tamar
      english: At mile twenty, I could hear you yelling at me to keep going.
      korean: 20마일 지점에서 계속 가라고 외치시는 소리가 들리는 것 같았어요.
    - id: s-1237-05
      speaker: Tamar
      english: I realized I'd never really thanked you for not giving up on me.
      korean: 저를 포기하지 않으신 데 제대로 감사드린 적이 없더라고요.
      notes:
        - phrase: giving up on
          meaning: ~에 대한 기대를 접는 것
          explanation: 사람을 포기한다고 할 때는 give up 뒤에 on을 붙여요.
    - id: s-1237-06
      speaker: Coach
      english: Calls like this are the reason I stayed in the job.
      korean: 이런 전화 때문에 내가 이 일을 계속한 거란다.
    - id: s-1237-07
      speaker: Coach
      english: Come and talk to my team when you can walk again.
      korean: 다시 걸을 만해지면 와서 우리 팀 애들한테 얘기 좀 해 주렴.
